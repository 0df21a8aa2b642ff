import spellings from '../../data/safety/spellings.json';

/** Shorter words often become another English word when a letter is omitted or replaced. */
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

let cachedReplacements: Map<string, string[]> | undefined;

function listAdjacentKeys(letter: string): string[] {
  const index = KEYBOARD_ROWS.indexOf(letter);
  return [...(KEYBOARD_ROWS.charAt(index - 1) + KEYBOARD_ROWS.charAt(index + 1)).trim()];
}

/** Lists the results of swapping, doubling, omitting or mistyping one letter. */
function listTypos(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    const typos = [head + tail.charAt(0) + letter + tail.slice(1), head + letter + letter + tail];
    if (word.length < MIN_LENGTH_FOR_SUBSTITUTION) return typos;
    return typos.concat(
      head + tail,
      listAdjacentKeys(letter).map((key) => head + key + tail),
    );
  });
}

function buildReplacements(): Map<string, string[]> {
  const replacements = new Map<string, string[]>();
  for (const word of spellings.typoCorrectedWords) {
    for (const typo of listTypos(word)) replacements.set(typo, [word]);
  }
  for (const word of spellings.wordsResemblingTypos) replacements.delete(word);
  for (const [standard, variants] of Object.entries(spellings.variants)) {
    for (const variant of variants) replacements.set(variant, standard.split(' '));
  }
  for (const filler of spellings.fillers) replacements.set(filler, []);
  return replacements;
}

/** Maps a word, or two words joined by a space, to its standard words. A filler maps to none. */
export function getWordReplacements(): ReadonlyMap<string, readonly string[]> {
  cachedReplacements ??= buildReplacements();
  return cachedReplacements;
}
