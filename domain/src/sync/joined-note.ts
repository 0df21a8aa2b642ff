import { countCharacters } from '../text/character-count';
import { MAX_NOTE_LENGTH } from '../verses/saved-verse';

const NOTE_SEPARATOR = '\n\n· · ·\n\n';

/** Returns a note that contains the text of both. */
export function joinNotes(first: string | null, second: string | null): string | null {
  if (!second || first?.includes(second)) return first;
  if (!first || second.includes(first)) return second;
  return `${first}${NOTE_SEPARATOR}${second}`;
}

/** Applies an edit of baseNote to note: text replaces the parts that both have, and joins the rest. */
export function rebaseNoteEdit(text: string, baseNote: string | null, note: string | null): string {
  const baseParts = baseNote?.split(NOTE_SEPARATOR) ?? [];
  const addedParts = note?.split(NOTE_SEPARATOR).filter((part) => !baseParts.includes(part)) ?? [];
  return joinNotes(addedParts.join(NOTE_SEPARATOR), text) ?? '';
}

/**
 * Applies MAX_NOTE_LENGTH to each part of a joined note. The check needs no stored state, so Undo,
 * an import and the resend after a restore can all write a joined note that exceeds the limit.
 */
export function isNoteWithinLimit(note: string): boolean {
  return note.split(NOTE_SEPARATOR).every((part) => countCharacters(part) <= MAX_NOTE_LENGTH);
}

export function isJoinedNote(note: string): boolean {
  return note.includes(NOTE_SEPARATOR);
}
