import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { InfoRowProps } from '../../ui/info-row';

/** docs/privacy.md names the code behind each statement. Change both together. */
export const PRIVACY_SECTIONS: readonly { title: string; rows: InfoRowProps[] }[] = [
  {
    title: 'What is stored',
    rows: [
      {
        icon: Smartphone,
        label: 'On this phone',
        description:
          'Your whole journal, encrypted with a key that stays on the phone. Drafts are kept only here.',
      },
      {
        icon: Server,
        label: 'On our server, encrypted',
        description:
          'Your entries with their moods, feelings and verses, your daily verses, your notes, and what AI wrote for you. The server holds the key, so it can read them to sync your phones and find verses. No other account can.',
      },
      {
        icon: CalendarRange,
        label: 'On our server, not encrypted',
        description:
          'Your account ID, settings and time zone, when you wrote and last used the app, and whether each phone allows reminders. Also which verses you saved, and on which days you opened a story, study or prayer.',
      },
    ],
  },
  {
    title: 'What is sent where',
    rows: [
      {
        icon: Sparkles,
        label: 'Anthropic, only with AI on',
        description:
          'The mood, feelings and full text of check-ins made with AI on (and the one that led you to say yes), including any names you write. Also the verses you recently received or opened.',
      },
      {
        icon: KeyRound,
        label: 'Apple, when you sign in',
        description:
          'Apple knows that you use this app, and gives us an ID. We don’t ask for your name or email.',
      },
      {
        icon: BookOpen,
        label: 'Bible providers',
        description:
          'For the NIV, ESV and NLT, our server asks for a verse without saying who is reading it.',
      },
      {
        icon: Mic,
        label: 'Apple or Google, if you dictate',
        description:
          'Some phones send speech away to turn it into text. If yours might, the app asks you first. We never receive your voice.',
      },
      {
        icon: Flag,
        label: 'Us, if you report something',
        description:
          'We keep a copy of the story, study or prayer you report, so it can be reviewed.',
      },
    ],
  },
  {
    title: 'What is never sent',
    rows: [
      {
        icon: Lock,
        label: 'Never sent to AI',
        description:
          'Your account details, entry dates, verse notes, drafts, imported entries, or other entries made with AI off.',
      },
      {
        icon: EyeOff,
        label: 'Never collected',
        description:
          'Your contacts, photos or GPS location. The app has no ads, analytics or trackers.',
      },
      {
        icon: Bell,
        label: 'Never in a reminder',
        description: 'Anything you wrote, or how you felt.',
      },
    ],
  },
  {
    title: 'It stays yours',
    rows: [
      {
        icon: Upload,
        label: 'Take it with you',
        description: 'Export your journal whenever you like. The file goes only where you send it.',
      },
      {
        icon: Trash,
        label: 'Delete it all',
        description:
          'Deleting your account removes your journal from our server at once, and from its backups within 30 days.',
      },
    ],
  },
];
