import denylist from '../../data/denylist.json';
import { getBook } from '../bible/books';
import { formatRefKey, hasSharedVerse, parseRefKey, type VerseRef } from '../bible/verse-ref';
import type { Reflection } from '../entries/entry';
import { analyzeText, type TextAnalysis } from './analyze-text';

/** Applies when one of its topics is plausible or selected, or the mood is at most maxMood. */
interface ConditionalRule {
  topics: readonly string[];
  maxMood: number | null;
  passages: readonly string[];
}

function listDeniedRefKeys({ mood, tags }: Reflection, analysis: TextAnalysis): string[] {
  const topicIds = new Set([...analysis.plausibleTopicIds, ...tags]);
  const isApplicable = ({ topics, maxMood }: ConditionalRule): boolean =>
    topics.some((id) => topicIds.has(id)) || (maxMood !== null && mood <= maxMood);

  return [...denylist.always, ...denylist.conditional.filter(isApplicable)].flatMap(
    (rule) => rule.passages,
  );
}

/**
 * Returns a predicate that is true for a passage that may be shown for reflection. For self-harm or
 * abuse language, only the exact passages chosen for that situation are allowed.
 */
export function createPassageFilter(
  reflection: Reflection,
  analysis: TextAnalysis = analyzeText(reflection.text),
): (ref: VerseRef) => boolean {
  const { crisisPassages } = analysis;
  const deniedRefKeys = listDeniedRefKeys(reflection, analysis);

  return (ref) => {
    if (crisisPassages && !crisisPassages.includes(formatRefKey(ref))) return false;
    const chapterPrefix = `${getBook(ref.book).usfm} ${ref.chapter}:`;
    return !deniedRefKeys.some(
      (refKey) => refKey.startsWith(chapterPrefix) && hasSharedVerse(parseRefKey(refKey), ref),
    );
  };
}
