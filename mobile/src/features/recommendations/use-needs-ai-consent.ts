import { hasTextOrTags, type Entry } from '@faith-journal/domain/entries/entry';
import { hasCrisisLanguage } from '@faith-journal/domain/safety/has-crisis-language';
import { useMemo } from 'react';
import { useEntriesInRange } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { useSettings } from '../../state/use-settings';

/** After crisis language in entry or earlier today, the question waits for another day. */
export function useNeedsAiConsent(entry: Entry | undefined): boolean {
  const { aiConsent } = useSettings();
  const todaysEntries = useEntriesInRange(useToday());
  return useMemo(() => {
    if (aiConsent !== 'unset' || !entry || !hasTextOrTags(entry)) return false;
    return ![entry, ...todaysEntries].some(({ text }) => hasCrisisLanguage(text));
  }, [aiConsent, entry, todaysEntries]);
}
