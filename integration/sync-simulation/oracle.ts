import { addDays } from '@faith-journal/domain/calendar/local-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import type { JournalContent } from '@faith-journal/domain/export/journal-json';

// A token is a word or a date that the user enters exactly once in a sequence. The brackets keep
// one word from containing another.
const WORD_PATTERN = /<\d+>/g;
const FIRST_DATE = '2020-01-01';

export type Oracle = ReturnType<typeof createOracle>;

export function listWords(text: string | null): string[] {
  return text?.match(WORD_PATTERN) ?? [];
}

export function listTokens({ text, localDate }: Pick<Entry, 'text' | 'localDate'>) {
  return [...listWords(text), localDate];
}

function listJournalWords({ entries, savedVerses }: JournalContent) {
  const texts = [...entries.map(({ text }) => text), ...savedVerses.map(({ note }) => note)];
  return texts.flatMap(listWords);
}

export function listDuplicateWords(journal: JournalContent) {
  return listJournalWords(journal).filter((word, index, words) => words.indexOf(word) !== index);
}

/**
 * Tracks what the user entered, and what they removed while it was on their screen. It knows no
 * sync rule: whatever was entered and not removed must be in the journal.
 */
export function createOracle() {
  const enteredTokens: string[] = [];
  const removals = new Set<string[]>();
  let tokenCount = 0;

  return {
    createWord: () => `<${++tokenCount}>`,
    createDate: () => addDays(FIRST_DATE, ++tokenCount),
    /** Call it after the action: input that a crash interrupts may be lost. */
    recordInput(tokens: string[]) {
      enteredTokens.push(...tokens);
    },
    /** Call it before the action: an interrupted removal may take effect. Returns its undo. */
    recordRemoval(tokens: string[]) {
      removals.add(tokens);
      return () => removals.delete(tokens);
    },
    listLostTokens(journal: JournalContent) {
      const accountedTokens = new Set([
        ...[...removals].flat(),
        ...listJournalWords(journal),
        ...journal.entries.map(({ localDate }) => localDate),
      ]);
      return enteredTokens.filter((token) => !accountedTokens.has(token));
    },
  };
}

/** Replaces all but the first keptWordCount words of text with a new word, through writeText. */
export function typeWord(
  oracle: Oracle,
  { text, keptWordCount }: { text: string; keptWordCount: number },
  writeText: (text: string) => void,
) {
  const words = listWords(text);
  const newWord = oracle.createWord();
  oracle.recordRemoval(words.slice(keptWordCount));
  writeText([...words.slice(0, keptWordCount), newWord].join(' '));
  oracle.recordInput([newWord]);
}
