import { LICENSED_TRANSLATIONS, TRANSLATION_NAMES } from '@faith-journal/domain/bible/translations';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import type { StackScreenProps } from '../../route-params';
import { useAvailableTranslations } from '../../state/use-verse-text';
import { InfoRow } from '../../ui/info-row';
import { ListGroup } from '../../ui/list-group';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { PublisherNoticeRow } from './publisher-notice-row';

export function CreditsScreen({ navigation }: StackScreenProps<'Credits'>): ReactElement {
  const availableTranslations = useAvailableTranslations();
  const licensedTranslations = LICENSED_TRANSLATIONS.filter((translation) =>
    availableTranslations.includes(translation),
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Credits" onBack={() => navigation.goBack()} />}>
      <ListGroup title="Scripture">
        <InfoRow
          icon={BookOpen}
          label={TRANSLATION_NAMES.KJV}
          description="The 1769 text, from eBible.org and CrossWire. Public domain outside the United Kingdom, where the Crown holds printing rights."
        />
        <InfoRow icon={BookOpen} label={TRANSLATION_NAMES.WEB} description="Public domain." />
        {licensedTranslations.map((translation) => (
          <PublisherNoticeRow key={translation} translation={translation} />
        ))}
      </ListGroup>
      <ListGroup title="Choosing verses">
        <InfoRow
          icon={LibraryBig}
          label="The app’s own collection"
          description="With AI off, verses come from a collection built into the app. An AI model chose and labeled its passages, and wrote the line under each."
        />
        <InfoRow
          icon={Sparkles}
          label="Claude, by Anthropic"
          description="With AI on, Claude chooses verses and writes stories, studies and prayers. It can be mistaken. The verse itself always comes from a translation above."
        />
      </ListGroup>
      <ListGroup title="Type and icons">
        <InfoRow
          icon={Type}
          label="Newsreader"
          description="© 2020 The Newsreader Project Authors. SIL Open Font License 1.1."
        />
        <InfoRow
          icon={Type}
          label="Figtree"
          description="© 2022 The Figtree Project Authors. SIL Open Font License 1.1."
        />
        <InfoRow
          icon={Shapes}
          label="Lucide"
          description="© Lucide Icons and Contributors, ISC License. Some icons © Cole Bemis, MIT License."
        />
      </ListGroup>
    </ScrollScreen>
  );
}
