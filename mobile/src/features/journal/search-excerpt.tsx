import { normalizeSearchText, parseSearchQuery } from '@faith-journal/domain/entries/search-text';
import { createExcerpt } from '@faith-journal/domain/text/create-excerpt';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';

/** A match after this word might be below the excerpt's last line. */
const MAX_VISIBLE_WORD_INDEX = 10;
const CONTEXT_WORD_COUNT = 4;
// Beyond this scale, three lines hold too few words to recognize an entry.
const MAX_EXCERPT_FONT_SCALE = 1.9;

function includesAnyTerm(word: string, terms: readonly string[]): boolean {
  const normalizedWord = normalizeSearchText(word);
  return terms.some((term) => normalizedWord.includes(term));
}

/** Returns an excerpt of text that includes the first word matching query. */
export function createSearchExcerpt(text: string, query: string): string {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return createExcerpt(text);
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => includesAnyTerm(word, terms));
  if (matchIndex <= MAX_VISIBLE_WORD_INDEX) return createExcerpt(text);
  return `…${createExcerpt(words.slice(matchIndex - CONTEXT_WORD_COUNT).join(' '))}`;
}

/** Shows up to three lines of excerpt, and highlights the words that match query. */
export function SearchExcerpt({
  excerpt,
  query,
}: {
  excerpt: string;
  query: string;
}): ReactElement {
  const styles = useStyles();
  const terms = parseSearchQuery(query);

  function renderWord(word: string, index: number): ReactNode {
    if (!includesAnyTerm(word, terms)) return word;
    return (
      <Text key={index} style={styles.match}>
        {word}
      </Text>
    );
  }

  return (
    <AppText
      variant="reading"
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_EXCERPT_FONT_SCALE}
      style={styles.excerpt}
    >
      {terms.length === 0 ? excerpt : excerpt.split(/( )/).map(renderWord)}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  excerpt: { fontSize: 17, lineHeight: 24 },
  match: { color: colors.accent, backgroundColor: colors.accentSoft },
}));
