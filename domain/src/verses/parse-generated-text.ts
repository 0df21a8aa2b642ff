import { VERSE_PLACEHOLDER } from './generated-text';

/** For a verse block the app renders the passage from its own Bible text. */
export type TextBlock =
  { type: 'verse' } | { type: 'paragraph' | 'heading' | 'question' | 'step'; text: string };

const LINE_PREFIXES = [
  { type: 'heading', pattern: /^#+\s+/ },
  { type: 'question', pattern: /^-\s+/ },
  { type: 'step', pattern: /^\d\.\s+/ },
] as const;

/**
 * Each line of text is one block: "# " starts a study heading, "- " a study question and "1. " a
 * prayer step; any other line is a paragraph. The verse placeholder is always a separate block.
 */
export function parseGeneratedText(text: string): TextBlock[] {
  return text
    .replaceAll(VERSE_PLACEHOLDER, `\n${VERSE_PLACEHOLDER}\n`)
    .split('\n')
    .map((line) => line.trim())
    .filter(hasLetter)
    .map(parseLine);
}

/** False for a blank line, and for punctuation left beside an inline placeholder. */
function hasLetter(line: string): boolean {
  return /[a-z]/i.test(line);
}

function parseLine(line: string): TextBlock {
  if (line === VERSE_PLACEHOLDER) return { type: 'verse' };
  const prefix = LINE_PREFIXES.find(({ pattern }) => pattern.test(line));
  if (!prefix) return { type: 'paragraph', text: line };
  return { type: prefix.type, text: line.replace(prefix.pattern, '') };
}
