/**
 * A pattern is like a regular expression whose units are the words that normalizeWords returns:
 *
 *   [a|b]   the keyword; a rule is tested only where its keyword occurs
 *   ~3      up to 3 words of the same sentence, other than "not" and "never"
 *   want*   any word with that prefix
 *   .       a sentence boundary
 *   (a|b c)  a?  (?=a)  (?!a)  (?<=a)  (?<!a)   as in RegExp
 *
 * There is no unbounded repetition, so a match reads a bounded number of words. RegExp is not used
 * because it compiles a word class again for each pattern that includes it, which takes seconds.
 */
export type Pattern = string | PatternTemplate;

interface PatternTemplate {
  sources: readonly string[];
  fragments: readonly Pattern[];
}

export type Token = string | { fragment: Pattern };

const TOKEN = /[a-z_]+\*?|\(\?<?[=!]|~\d+|\S/g;

/** Template tag. Each interpolated pattern is a group, compiled once however often it is used. */
export function compose(sources: readonly string[], ...fragments: Pattern[]): PatternTemplate {
  return { sources, fragments };
}

export function tokenizePattern(pattern: Pattern): Token[] {
  if (typeof pattern === 'string') return pattern.match(TOKEN) ?? [];
  return pattern.sources.reduce<Token[]>((tokens, source, index) => {
    const fragment = pattern.fragments[index];
    return tokens.concat(tokenizePattern(source), fragment === undefined ? [] : { fragment });
  }, []);
}

function formatPattern(pattern: Pattern): string {
  if (typeof pattern === 'string') return pattern;
  return String.raw({ raw: pattern.sources }, ...pattern.fragments.map(formatPattern));
}

/** Lists the words between [ and ]. Only fragments inside the brackets are expanded. */
export function listKeywords(pattern: Pattern): string[] {
  const { sources, fragments } = typeof pattern === 'string' ? compose([pattern]) : pattern;
  const first = sources.findIndex((source) => source.includes('['));
  const last = sources.findIndex((source) => source.includes(']'));
  if (first === -1 || last === -1) {
    throw new Error(`pattern must contain a [keyword], received "${formatPattern(pattern)}"`);
  }
  const source = formatPattern({
    sources: sources.slice(first, last + 1),
    fragments: fragments.slice(first, last),
  });
  return source.slice(source.indexOf('['), source.indexOf(']')).match(/[a-z]+/g) ?? [];
}
