const MAX_EXCERPT_LENGTH = 200;

/** Returns the start of text on one line, short enough to lay out quickly and to hear in a list. */
export function createExcerpt(text: string): string {
  const line = text
    .trim()
    .slice(0, 2 * MAX_EXCERPT_LENGTH + 1)
    .replace(/\s+/g, ' ');
  const characters = Array.from(line);
  if (characters.length <= MAX_EXCERPT_LENGTH) return line;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`;
}
