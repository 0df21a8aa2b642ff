interface TextWithCursor {
  text: string;
  /** In UTF-16 units, as a text input reports it. */
  cursorIndex: number;
}

// A straight quotation mark opens after white space, and closes before it.
const OPENING_BOUNDARY_PATTERN = /(?:^|[\s([“‘—])["']?$/;
const CLOSING_BOUNDARY_PATTERN = /^["']?(?:$|[\s)\]”’—.,;:!?…])/;

function getSeparator(leftText: string, rightText: string): string {
  const isSeparated =
    OPENING_BOUNDARY_PATTERN.test(leftText) || CLOSING_BOUNDARY_PATTERN.test(rightText);
  return isSeparated ? '' : ' ';
}

/** Inserts transcript at the cursor, adding a space where words would join. Removes nothing. */
export function insertTranscript(
  { text, cursorIndex }: TextWithCursor,
  transcript: string,
): TextWithCursor {
  const prefix = text.slice(0, cursorIndex);
  const suffix = text.slice(cursorIndex);
  const words = transcript.trim();
  if (words === '') return { text, cursorIndex: prefix.length };

  const textBeforeCursor = prefix + getSeparator(prefix, words) + words;
  return {
    text: textBeforeCursor + getSeparator(words, suffix) + suffix,
    cursorIndex: textBeforeCursor.length,
  };
}
