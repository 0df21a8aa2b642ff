import { MAX_MOOD, MIN_MOOD } from '@faith-journal/domain/entries/mood';
import type { Page } from '@playwright/test';

const THUMB_RADIUS = 22;

interface CheckInInput {
  mood?: number;
  tagLabels?: string[];
  text?: string;
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Returns the position of mood's tick, relative to the slider. */
export async function getMoodPosition(page: Page, mood: number): Promise<{ x: number; y: number }> {
  const width = await page.getByRole('slider').evaluate((slider) => slider.clientWidth);
  const fraction = (mood - MIN_MOOD) / (MAX_MOOD - MIN_MOOD);
  return { x: THUMB_RADIUS + fraction * (width - 2 * THUMB_RADIUS), y: THUMB_RADIUS };
}

export async function selectMood(page: Page, mood: number): Promise<void> {
  await page.getByRole('slider').click({ position: await getMoodPosition(page, mood) });
}

/** Goes from Home through the three steps, and stops before Save. */
export async function fillCheckIn(
  page: Page,
  { mood = 3, tagLabels = ['Anxious'], text = 'Still waiting on the results.' }: CheckInInput = {},
): Promise<void> {
  await page.getByRole('button', { name: /^Check in( again)?$/ }).click();
  await selectMood(page, mood);
  await pressButton(page, 'Continue');
  for (const name of tagLabels) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Journal entry').fill(text);
}

export async function saveCheckIn(page: Page, input?: CheckInInput): Promise<void> {
  await fillCheckIn(page, input);
  await pressButton(page, 'Save');
}
