import { DomUtils, parseDocument } from 'htmlparser2';
import { describe, expect, it } from 'vitest';
import { getPassageText } from '../../src/bible/bundled-text';
import type { Translation } from '../../src/bible/translations';
import { parseRefKey } from '../../src/bible/verse-ref';
import { buildJournalHtml } from '../../src/export/journal-html';
import type { JournalContent } from '../../src/export/journal-json';
import { buildEntry } from '../build-entry';
import { buildSavedVerse } from '../build-saved-verse';

const MARKUP = '</p><script>alert("x")</script> <img src=x> &amp; <3';

function renderJournal(
  { entries = [], savedVerses = [] }: Partial<JournalContent>,
  translation: Translation = 'KJV',
  usesDayFirstDates = false,
) {
  return buildJournalHtml(
    { entries, savedVerses },
    { today: '2027-01-09', translation, uses24HourClock: false, usesDayFirstDates },
  );
}

function listTexts(html: string, tagName: string) {
  return DomUtils.getElementsByTagName(tagName, parseDocument(html)).map(DomUtils.textContent);
}

describe('buildJournalHtml', () => {
  const entries = ['2027-01-09', '2026-12-31', '2027-01-02'].map((localDate) =>
    buildEntry({ localDate }),
  );

  it('has one heading per month, oldest first', () => {
    expect(listTexts(renderJournal({ entries }), 'h2')).toEqual(['December 2026', 'January 2027']);
  });

  it('states the period on the cover', () => {
    expect(listTexts(renderJournal({ entries }), 'p')).toContain('December 2026 to January 2027');
  });

  it.each([
    ['Saturday, January 2, 2027', false],
    ['Saturday 2 January 2027', true],
  ])('dates an entry %s when usesDayFirstDates is %s', (expected, usesDayFirstDates) => {
    const html = renderJournal({ entries }, 'KJV', usesDayFirstDates);

    expect(listTexts(html, 'h3')).toContain(expected);
  });

  it('dates the cover with the day first when usesDayFirstDates is true', () => {
    expect(renderJournal({}, 'KJV', true)).toContain('9 January 2027');
  });

  it('states the details of an entry', () => {
    expect(listTexts(renderJournal({ entries }), 'p')).toContain(
      '9:00 AM · Struggling, 3 of 10 · Anxious',
    );
  });

  it('lists the references of an entry', () => {
    const recommendations = ['PSA 23:1', 'PHP 4:6-7'].map((key) => ({
      ref: parseRefKey(key),
      reason: '',
    }));

    const html = renderJournal({ entries: [buildEntry({ recommendations })] });

    expect(listTexts(html, 'p')).toContain('Psalm 23:1 · Philippians 4:6-7');
  });

  it.each([
    ['an entry', { entries: [buildEntry({ text: MARKUP })] }],
    ['a note', { savedVerses: [buildSavedVerse({ note: MARKUP })] }],
  ])('keeps markup in %s as text', (_, journal) => {
    expect(listTexts(renderJournal(journal), 'p')).toContain(MARKUP);
  });

  it('gives each line its own text direction', () => {
    const html = renderJournal({ entries: [buildEntry({ text: 'Peace\nשלום' })] });

    expect(html).toContain('<p dir="auto">Peace</p><p dir="auto">שלום</p>');
  });

  it.each([
    ['PSA 23:1', 'WEB', 'WEB'],
    ['PSA 23:1', 'NIV', 'KJV'],
    ['ACT 8:37', 'WEB', 'KJV'],
  ] as const)('prints %s for a reader of the %s in the %s', (refKey, translation, expected) => {
    const ref = parseRefKey(refKey);

    const html = renderJournal({ savedVerses: [buildSavedVerse({ ref })] }, translation);

    expect(listTexts(html, 'p')).toContain(getPassageText(ref, expected));
  });

  it('has no sections for an empty journal', () => {
    expect(listTexts(renderJournal({}), 'h2')).toEqual([]);
  });
});
