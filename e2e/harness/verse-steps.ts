import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { buildSavedVerse } from '@faith-journal/domain/test/build-saved-verse';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import type { Locator, Page } from '@playwright/test';
import { openTab } from './open-tab';
import { getLocalDate } from './time-zone';

/** Dates the verses one day apart, so Bible Study lists them in the given order. */
export function buildSavedVerses(notesByRefKey: Record<string, string | null>): SavedVerse[] {
  return Object.entries(notesByRefKey).map(([refKey, note], index) =>
    buildSavedVerse({
      ref: parseRefKey(refKey),
      note,
      savedAt: `${getLocalDate(-1 - index)}T15:00:00.000Z`,
    }),
  );
}

export function getVerseCard(page: Page, reference: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${reference}\\. `) });
}

export async function openSavedVerse(page: Page, reference: string): Promise<void> {
  await openTab(page, 'Bible Study');
  await getVerseCard(page, reference).click();
}

/** Drags a finger left from the card's right edge. Resolves a function that lifts the finger. */
export async function dragCardLeft(card: Locator, distance: number): Promise<() => Promise<void>> {
  await card.click({ trial: true });
  const { right, y } = await card.evaluate((element) => element.getBoundingClientRect());
  // Playwright's touchscreen can only tap, and a mouse drag ends with a click on the card.
  const session = await card.page().context().newCDPSession(card.page());
  for (let offset = 0; offset <= distance; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: right - 10 - offset, y: y + 10 }],
    });
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}
