import * as v from 'valibot';

export const TRANSLATIONS = ['KJV', 'NIV', 'ESV', 'NLT', 'WEB'] as const;
export const LICENSED_TRANSLATIONS = ['NIV', 'ESV', 'NLT'] as const;

export type Translation = (typeof TRANSLATIONS)[number];
export type LicensedTranslation = (typeof LICENSED_TRANSLATIONS)[number];
export type BundledTranslation = Exclude<Translation, LicensedTranslation>;

export const TranslationSchema = v.picklist(
  TRANSLATIONS,
  `must be one of ${TRANSLATIONS.join(', ')}`,
);
export const LicensedTranslationSchema = v.picklist(
  LICENSED_TRANSLATIONS,
  `must be one of ${LICENSED_TRANSLATIONS.join(', ')}`,
);

export const TRANSLATION_NAMES: Record<Translation, string> = {
  KJV: 'King James Version',
  NIV: 'New International Version',
  ESV: 'English Standard Version',
  NLT: 'New Living Translation',
  WEB: 'World English Bible',
};

export function isBundledTranslation(translation: Translation): translation is BundledTranslation {
  return translation === 'KJV' || translation === 'WEB';
}

/** Replaces a licensed translation with the KJV, for uses that its licence does not cover. */
export function getBundledTranslation(translation: Translation): BundledTranslation {
  return isBundledTranslation(translation) ? translation : 'KJV';
}
