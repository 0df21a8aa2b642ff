import type { LocalDate } from '../calendar/local-date';
import { selectByDate } from '../calendar/select-by-date';

export interface ReminderMessage {
  title: string;
  body: string;
}

// These appear on the lock screen, at any hour: none mentions faith, a mood or a time of day.
const REMINDER_MESSAGES: readonly ReminderMessage[] = [
  { title: 'How is your heart today?', body: 'Take a quiet minute to check in.' },
  { title: 'A moment to pause', body: 'However today is going, there is room for it here.' },
  { title: 'Come as you are', body: 'A few words are enough.' },
  { title: 'Your journal is open', body: 'Check in whenever you are ready.' },
  { title: 'Take a slow breath', body: 'Then notice how you are feeling.' },
  { title: 'A quiet minute', body: 'What would you like to remember about today?' },
  { title: 'How are you, really?', body: 'There is no wrong answer.' },
  { title: 'A little stillness', body: 'Set the day down for a moment.' },
  { title: 'Room to reflect', body: 'What has been on your mind?' },
  { title: 'A fresh page', body: 'Write a little, or just choose a face.' },
  { title: 'A gentle check-in', body: 'One word for today is a good start.' },
  { title: 'This minute is yours', body: 'Bring whatever the day has held.' },
  { title: 'Rest here a moment', body: 'Nothing needs to be tidy before you write it.' },
];

/** Depends only on date, so a notification never contains journal data. */
export function chooseReminderMessage(date: LocalDate): ReminderMessage {
  return selectByDate(REMINDER_MESSAGES, date);
}
