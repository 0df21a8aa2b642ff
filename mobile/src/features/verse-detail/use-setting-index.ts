import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { useAccountSelector } from '../../state/account-context';
import { getGeneratedText } from '../../state/generated-text';
import { useDailyVerse } from '../../state/use-daily-verse';
import { useToday } from '../../state/use-local-time';

/** Returns the setting of the verse's story, or today's, which a new story will have. */
export function useSettingIndex(ref: VerseRef): number {
  const localDate = useToday();
  const dailyVerse = useDailyVerse();
  const story = useAccountSelector((account) =>
    getGeneratedText(account, { localDate, ref, kind: 'story' }),
  );
  return story?.settingIndex ?? dailyVerse.settingIndex;
}
