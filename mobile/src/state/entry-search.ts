import type { EmotionTag } from '@faith-journal/domain/entries/emotion-tags';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { normalizeSearchText, parseSearchQuery } from '@faith-journal/domain/entries/search-text';
import type { EntryIndex } from '../storage/entry-index';

interface SearchDocument {
  entryKey: string;
  normalizedText: string;
  tags: readonly EmotionTag[];
}

interface TextSearch {
  terms: readonly string[];
  matches: SearchDocument[];
}

// Entries and indexes are immutable, so a cached value is valid while its key object lives.
const documentsByEntry = new WeakMap<Entry, SearchDocument>();
const documentsByIndex = new WeakMap<EntryIndex, SearchDocument[]>();
const lastSearchByIndex = new WeakMap<EntryIndex, TextSearch>();

function getDocument(entryKey: string, entry: Entry): SearchDocument {
  const searchDocument = documentsByEntry.get(entry) ?? {
    entryKey,
    normalizedText: normalizeSearchText(entry.text),
    tags: entry.tags,
  };
  documentsByEntry.set(entry, searchDocument);
  return searchDocument;
}

/** Fills the cache for entryKeys, so that a caller can spread the first search's work over time. */
export function loadSearchDocuments(
  index: EntryIndex,
  entryKeys: readonly string[],
): SearchDocument[] {
  return entryKeys.flatMap((entryKey) => {
    const entry = index.getEntry(entryKey);
    return entry ? getDocument(entryKey, entry) : [];
  });
}

/** Typing usually extends the last query, and then only that query's matches can match. */
function listCandidates(index: EntryIndex, terms: readonly string[]): SearchDocument[] {
  const lastSearch = lastSearchByIndex.get(index);
  if (lastSearch?.terms.every((lastTerm) => terms.some((term) => term.includes(lastTerm)))) {
    return lastSearch.matches;
  }
  const documents = documentsByIndex.get(index) ?? loadSearchDocuments(index, index.entryKeys);
  documentsByIndex.set(index, documents);
  return documents;
}

/** Returns the keys, newest first, of the entries with every term of query and any of tags. */
export function searchEntries(
  index: EntryIndex,
  query: string,
  tags: readonly EmotionTag[],
): readonly string[] {
  const terms = parseSearchQuery(query);
  if (terms.length === 0 && tags.length === 0) return index.entryKeys;

  let matches = listCandidates(index, terms);
  for (const term of terms) {
    matches = matches.filter((match) => match.normalizedText.includes(term));
  }
  lastSearchByIndex.set(index, { terms, matches });
  if (tags.length > 0) {
    matches = matches.filter((match) => match.tags.some((tag) => tags.includes(tag)));
  }
  return matches.map((match) => match.entryKey);
}
