const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const APOSTROPHE_PATTERN = /['`´‘’ʻʼ′]/g;
/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. */
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;

/** Characters with a plain spelling that Unicode decomposition does not supply. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Lowercases text and removes its accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  const lowercaseText = text.toLowerCase().replace(APOSTROPHE_PATTERN, '');
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the terms of query. A text matches when its normalized form includes every term. */
export function parseSearchQuery(query: string): string[] {
  return normalizeSearchText(query).match(/[^\s"]+/g) ?? [];
}
