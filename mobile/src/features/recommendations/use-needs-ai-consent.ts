import { hasTextOrTags, type Entry } from '@faith-journal/domain/entries/entry';
import { detectAbuse } from '@faith-journal/domain/safety/detect-abuse';
import { detectSelfHarm } from '@faith-journal/domain/safety/detect-self-harm';
import { useMemo } from 'react';
import { useEntriesInRange } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { useSettings } from '../../state/use-settings';

function hasCrisisLanguage({ text }: Entry): boolean {
  return detectSelfHarm(text) || detectAbuse(text);
}

/** After self-harm or abuse language, in entry or earlier today, the question waits for another day. */
export function useNeedsAiConsent(entry: Entry | undefined): boolean {
  const { aiConsent } = useSettings();
  const todaysEntries = useEntriesInRange(useToday());
  return useMemo(() => {
    if (aiConsent !== 'unset' || !entry || !hasTextOrTags(entry)) return false;
    return ![entry, ...todaysEntries].some(hasCrisisLanguage);
  }, [aiConsent, entry, todaysEntries]);
}
