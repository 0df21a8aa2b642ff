/** Replaces straight quotation marks and apostrophes with typographic ones, for display. */
export function curlQuotes(text: string): string {
  return text
    .replace(/(^|[\s([—])"(?=\S)/g, '$1“')
    .replace(/(^|[\s([—“])'(?=\S)/g, '$1‘')
    .replace(/"/g, '”')
    .replace(/'/g, '’');
}
