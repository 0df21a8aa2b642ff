import { VERSE_PLACEHOLDER } from './generated-text';

/** For a verse block the app renders the passage from its own Bible text. */
export type TextBlock =
  { type: 'verse' } | { type: 'paragraph' | 'heading' | 'question' | 'step'; text: string };

/** Also matches the punctuation around a placeholder that is inside a sentence. */
const PLACEHOLDER_PATTERN = /["“]?\{\{verse\}\}["”.,]*/g;

const LINE_PREFIXES = [
  { type: 'heading', pattern: /^#+\s+/ },
  { type: 'question', pattern: /^-\s+/ },
  { type: 'step', pattern: /^\d\.\s+/ },
] as const;

/**
 * Each non-empty line is one block: "# " starts a study heading, "- " a study question and "1. " a
 * prayer step; any other line is a paragraph. The verse placeholder is always a separate block.
 */
export function parseGeneratedText(text: string): TextBlock[] {
  return text
    .replace(PLACEHOLDER_PATTERN, `\n${VERSE_PLACEHOLDER}\n`)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseLine);
}

function parseLine(line: string): TextBlock {
  if (line === VERSE_PLACEHOLDER) return { type: 'verse' };
  const prefix = LINE_PREFIXES.find(({ pattern }) => pattern.test(line));
  if (!prefix) return { type: 'paragraph', text: line };
  return { type: prefix.type, text: line.replace(prefix.pattern, '') };
}
