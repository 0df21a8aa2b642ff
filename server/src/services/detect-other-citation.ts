import { getBook } from '@faith-journal/domain/bible/books';
import { getLastVerse, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { bcv_parser as ReferenceParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

/** A first name followed by a count or an age, as in "gave Mark 3 apples" or "Ruth, 34". */
const NAME_WITH_NUMBER_PATTERN =
  /^(?:Amos|Dan|Daniel|Esther|Ezra|James|Joel|John|Jonah|Josh|Joshua|Jude|Luke|Mark|Matt|Matthew|Micah|Phil|Ruth|Titus)\W+\d+$/;
const CITATION_PREFIX_PATTERN = /(?:\b(?:in|of|from|see|reads?|reading)\s+|\()$/i;
const CITATION_SUFFIX_PATTERN = /^\s+(?:says|tells|teaches|reminds|shows|describes)\b/;
/** Verses without a book or chapter, as in "verse 28" or "verses 28 to 30". */
const VERSE_LIST_PATTERN = /\bverses? \d+(?:(?:[-–]|, |,? and | to | through )\d+)*/gi;

const parser = new ReferenceParser(english).set_options({
  case_sensitive: 'books',
  passage_existence_strategy: 'b',
  versification_system: 'kjv',
  sequence_combination_strategy: 'separate',
  osis_compaction_strategy: 'bc',
});

/** True when text cites anything other than ref, a part of ref, or the chapter of ref. */
export function detectOtherCitation(text: string, ref: VerseRef): boolean {
  const chapterId = `${getBook(ref.book).osis}.${ref.chapter}`;
  const allowedIds = new Set([chapterId]);
  for (let verse = ref.verseStart; verse <= getLastVerse(ref); verse += 1) {
    allowedIds.add(`${chapterId}.${verse}`);
  }
  const bareVerseIds = listBareVerseNumbers(text).map((verse) => `${chapterId}.${verse}`);
  return [...listCitedIds(text), ...bareVerseIds].some((id) => !allowedIds.has(id));
}

function listBareVerseNumbers(text: string): string[] {
  const verseLists = text.match(VERSE_LIST_PATTERN) ?? [];
  return verseLists.flatMap((verseList) => verseList.match(/\d+/g) ?? []);
}

/** Returns the OSIS ID of each cited chapter, verse and range boundary, such as "John.3.16". */
function listCitedIds(text: string): string[] {
  parser.parse(text);
  return parser
    .osis_and_indices()
    .filter(
      ({ indices: [startIndex, endIndex] }) =>
        !NAME_WITH_NUMBER_PATTERN.test(text.slice(startIndex, endIndex)) ||
        CITATION_PREFIX_PATTERN.test(text.slice(0, startIndex)) ||
        CITATION_SUFFIX_PATTERN.test(text.slice(endIndex)),
    )
    .flatMap(({ osis }) => osis.split(/[,-]/));
}
