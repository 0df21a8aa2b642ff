import { escapeUTF8 } from 'entities';
import { getPassageText } from '../bible/bundled-text';
import { getBundledTranslation, TRANSLATION_NAMES, type Translation } from '../bible/translations';
import { compareRefs, formatRef } from '../bible/verse-ref';
import { formatLongDate, formatMediumDate, formatMonth, formatTime } from '../calendar/format-date';
import type { LocalDate } from '../calendar/local-date';
import { compareEntries } from '../entries/compare-entries';
import { getTagLabel } from '../entries/emotion-tags';
import type { Entry } from '../entries/entry';
import { getMoodLabel, MAX_MOOD } from '../entries/mood';
import { formatEntryCount } from '../text/format-journal-size';
import type { SavedVerse } from '../verses/saved-verse';
import { COVER_ILLUSTRATION, JOURNAL_STYLESHEET } from './journal-html-assets';
import type { JournalContent } from './journal-json';

export interface JournalHtmlOptions {
  today: LocalDate;
  /** A licensed translation is replaced by the KJV, since its text may not be exported. */
  translation: Translation;
  uses24HourClock: boolean;
  usesDayFirstDates: boolean;
}

const SEPARATOR = ' · ';

/** Each line is its own paragraph, so that it takes the direction of its own script. */
function renderUserText(text: string | null): string {
  if (!text) return '';
  const paragraphs = text.split('\n').map((line) => `<p dir="auto">${escapeUTF8(line)}</p>`);
  return `<div class="user-text">${paragraphs.join('')}</div>`;
}

function renderCover(
  sortedEntries: readonly Entry[],
  { today, usesDayFirstDates }: JournalHtmlOptions,
): string {
  const boundaryEntries = [...sortedEntries.slice(0, 1), ...sortedEntries.slice(-1)];
  const boundaryMonths = new Set(boundaryEntries.map((entry) => formatMonth(entry.localDate)));
  const entryCount = formatEntryCount(sortedEntries.length);
  const exportDate = formatMediumDate(today, usesDayFirstDates);
  return `<header class="cover">
${COVER_ILLUSTRATION}
<h1>My Journal</h1>
<p class="period">${[...boundaryMonths].join(' to ')}</p>
<p class="details">Faith Mood Journal<br>${entryCount}${SEPARATOR}${exportDate}</p>
</header>`;
}

function renderEntry(
  entry: Entry,
  { uses24HourClock, usesDayFirstDates }: JournalHtmlOptions,
): string {
  const details = [
    formatTime(entry.localTime, uses24HourClock),
    `${getMoodLabel(entry.mood)}, ${entry.mood} of ${MAX_MOOD}`,
    ...entry.tags.map(getTagLabel),
  ];
  const references = entry.recommendations.map(({ ref }) => formatRef(ref)).join(SEPARATOR);
  return `<article>
<h3>${formatLongDate(entry.localDate, usesDayFirstDates)}</h3>
<p class="details">${details.join(SEPARATOR)}</p>
${renderUserText(entry.text)}
${references ? `<p class="references">${references}</p>` : ''}
</article>`;
}

function renderEntries(sortedEntries: readonly Entry[], options: JournalHtmlOptions): string {
  const fragments: string[] = [];
  let previousMonth = '';
  for (const entry of sortedEntries) {
    const month = formatMonth(entry.localDate);
    if (month !== previousMonth) fragments.push(`<h2>${month}</h2>`);
    fragments.push(renderEntry(entry, options));
    previousMonth = month;
  }
  return fragments.join('\n');
}

function renderSavedVerse({ ref, note }: SavedVerse, preferredTranslation: Translation): string {
  const bundledTranslation = getBundledTranslation(preferredTranslation);
  const translation = getPassageText(ref, bundledTranslation) === '' ? 'KJV' : bundledTranslation;
  return `<article>
<h3>${formatRef(ref)}</h3>
<p class="details">${TRANSLATION_NAMES[translation]}</p>
<p>${escapeUTF8(getPassageText(ref, translation))}</p>
${renderUserText(note)}
</article>`;
}

function renderSavedVerses(savedVerses: readonly SavedVerse[], translation: Translation): string {
  if (savedVerses.length === 0) return '';
  const articles = [...savedVerses]
    .sort((first, second) => compareRefs(first.ref, second.ref))
    .map((savedVerse) => renderSavedVerse(savedVerse, translation));
  return `<section class="saved-verses"><h2>Bible Study</h2>${articles.join('\n')}</section>`;
}

/** Returns a self-contained document for printing to PDF: cover, entries and saved verses. */
export function buildJournalHtml(
  { entries, savedVerses }: JournalContent,
  options: JournalHtmlOptions,
): string {
  const sortedEntries = [...entries].sort(compareEntries);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>My Journal</title>
<style>${JOURNAL_STYLESHEET}</style>
</head>
<body>
${renderCover(sortedEntries, options)}
${renderEntries(sortedEntries, options)}
${renderSavedVerses(savedVerses, options.translation)}
</body>
</html>`;
}
