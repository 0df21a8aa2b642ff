/** 1 reads the words after a position; -1 reads the words before it. */
export type Direction = 1 | -1;

/** Positions lie between words: position 0 precedes words[0]. */
export interface WordMatcher {
  /** Letters that the first word read can start with; '' if it reads no word, null if unknown. */
  initials: string | null;
  /** Returns every position at which a match that starts at position can end. */
  findEnds(words: readonly string[], position: number): readonly number[];
}

const NO_ENDS: readonly number[] = [];
const GAP_TERMINATORS = new Set([undefined, '.', 'not', 'never']);

/** Added to a position, gives the index of the next word to read. */
function getWordOffset(direction: Direction): number {
  return direction === 1 ? 0 : -1;
}

/** expected is a word, or a prefix followed by an asterisk. */
export function createLiteral(expected: string, direction: Direction): WordMatcher {
  const offset = getWordOffset(direction);
  const prefix = expected.endsWith('*') ? expected.slice(0, -1) : null;
  return {
    initials: expected.charAt(0),
    findEnds(words, position) {
      const word = words[position + offset];
      const isMatch = prefix === null ? word === expected : word?.startsWith(prefix);
      return isMatch ? [position + direction] : NO_ENDS;
    },
  };
}

export function createGap(maxWordCount: number, direction: Direction): WordMatcher {
  const offset = getWordOffset(direction);
  return {
    initials: null,
    findEnds(words, position) {
      const ends = [position];
      let end = position;
      while (ends.length <= maxWordCount && !GAP_TERMINATORS.has(words[end + offset])) {
        end += direction;
        ends.push(end);
      }
      return ends;
    },
  };
}

function mergeEnds(first: readonly number[], second: readonly number[]): readonly number[] {
  if (second.length === 0) return first;
  if (first.length === 0) return second;
  return first.concat(second.filter((end) => !first.includes(end)));
}

export function createOptional(matcher: WordMatcher): WordMatcher {
  return {
    initials: null,
    findEnds: (words, position) => mergeEnds([position], matcher.findEnds(words, position)),
  };
}

export function createLookaround(matcher: WordMatcher, isNegative: boolean): WordMatcher {
  return {
    initials: '',
    findEnds(words, position) {
      const isMatch = matcher.findEnds(words, position).length > 0;
      return isMatch === isNegative ? NO_ENDS : [position];
    },
  };
}

export function createSequence(first: WordMatcher, second: WordMatcher): WordMatcher {
  return {
    initials: first.initials === '' ? second.initials : first.initials,
    findEnds(words, position) {
      const starts = first.findEnds(words, position);
      if (starts.length === 0) return NO_ENDS;
      return starts.reduce(
        (ends, start) => mergeEnds(ends, second.findEnds(words, start)),
        NO_ENDS,
      );
    },
  };
}

/** Tries only the options that can start with the first letter of the next word. */
export function createAlternation(options: WordMatcher[], direction: Direction): WordMatcher {
  const offset = getWordOffset(direction);
  const optionsByInitial = new Map<string, WordMatcher[]>();
  const initials = options.map((option) => option.initials);
  return {
    initials: initials.every(Boolean) ? initials.join('') : null,
    findEnds(words, position) {
      const initial = words[position + offset]?.[0] ?? '';
      let candidates = optionsByInitial.get(initial);
      if (!candidates) {
        candidates = options.filter(
          (option) => !option.initials || option.initials.includes(initial),
        );
        optionsByInitial.set(initial, candidates);
      }
      if (candidates.length === 0) return NO_ENDS;
      return candidates.reduce(
        (ends, option) => mergeEnds(ends, option.findEnds(words, position)),
        NO_ENDS,
      );
    },
  };
}
