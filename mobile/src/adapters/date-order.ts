const SAMPLE_INSTANT = new Date('2000-11-22T12:00:00Z');

// The locale is read every minute, and a formatter is slow to construct on Hermes.
const resultsByLanguageTag = new Map<string, boolean>();

/**
 * Uses only `format`, because Hermes implements Intl in part. The month is a name, because
 * some locales, such as en-ZA, write 11/22 but 22 November.
 */
function detectDayFirstOrder(languageTag: string): boolean {
  try {
    const dayFormat = new Intl.DateTimeFormat(languageTag, { day: 'numeric' });
    const dateFormat = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'long' });
    return dateFormat.format(SAMPLE_INSTANT).startsWith(dayFormat.format(SAMPLE_INSTANT));
  } catch {
    return false;
  }
}

/** True when the locale writes the day before the month. False when Intl rejects languageTag. */
export function isDayFirstLocale(languageTag: string): boolean {
  const isDayFirst = resultsByLanguageTag.get(languageTag) ?? detectDayFirstOrder(languageTag);
  resultsByLanguageTag.set(languageTag, isDayFirst);
  return isDayFirst;
}
