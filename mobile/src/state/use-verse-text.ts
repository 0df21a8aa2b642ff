import { getPassageText } from '@faith-journal/domain/bible/bundled-text';
import {
  isBundledTranslation,
  TRANSLATIONS,
  type Translation,
} from '@faith-journal/domain/bible/translations';
import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { useCallback, useMemo } from 'react';
import { useAccount, useAccountSelector } from './account-context';
import { getCachedText, loadLicensedText, refreshLicensedTranslations } from './licensed-texts';
import { getSettings } from './settings';
import { useRequest } from './use-request';
import { useStablePassage } from './use-stable-passage';

export interface VerseText {
  /** Never empty: the KJV text while loading and as the fallback. */
  text: string;
  /** The translation that text is in. */
  translation: Translation;
  /** True when the requested translation is unavailable, which needs the "Shown in KJV" badge. */
  isFallback: boolean;
  isLoading: boolean;
  /** Set for licensed text only. */
  copyright: string | null;
}

/** requestedTranslation defaults to the user's setting. */
export function useVerseText(ref: VerseRef, requestedTranslation?: Translation): VerseText {
  const account = useAccount();
  const passage = useStablePassage(ref);
  const translation = useAccountSelector(
    () => requestedTranslation ?? getSettings(account).translation,
  );
  const key = useMemo(
    () => (isBundledTranslation(translation) ? null : { ref: passage, translation }),
    [passage, translation],
  );
  const cachedText = useAccountSelector(() => key && getCachedText(account, key));
  const request = useMemo(() => key && (() => loadLicensedText(account, key)), [account, key]);
  const result = useRequest(request);

  // result outlives an eviction. Refetching instead would let two visible texts evict each other.
  const licensedText = cachedText ?? result?.data;
  const text = isBundledTranslation(translation)
    ? getPassageText(passage, translation)
    : licensedText?.text;
  const copyright = licensedText?.copyright ?? null;
  if (text) return { text, translation, isFallback: false, isLoading: false, copyright };

  const isLoading = request !== null && !result;
  const kjvText = getPassageText(passage, 'KJV');
  return { text: kjvText, translation: 'KJV', isFallback: !isLoading, isLoading, copyright: null };
}

/** The translations that this server supplies. Lists all of them until it has answered once. */
export function useAvailableTranslations(): Translation[] {
  const account = useAccount();
  useRequest(useCallback(() => refreshLicensedTranslations(account), [account]));
  return useAccountSelector(({ storage }) => {
    const licensedTranslations = storage.licensedTranslations.getValue();
    return TRANSLATIONS.filter(
      (translation) =>
        isBundledTranslation(translation) || (licensedTranslations?.includes(translation) ?? true),
    );
  });
}
