import * as v from 'valibot';
import { countDaysBetween, type LocalDate } from '../calendar/local-date';

const STORY_SETTINGS = [
  'A mountain village',
  'A fishing harbor',
  'A city neighborhood',
  'A wheat farm',
  'A desert road',
  'A forest cabin',
  'A hospital at night',
  'A lighthouse coast',
  'A dining car',
  'Rice terraces',
  'A street market',
  'A savanna schoolhouse',
  'An island chapel',
  'A vineyard',
  'A snowy town',
];

export const SETTING_COUNT = STORY_SETTINGS.length;

export const SettingIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(SETTING_COUNT - 1),
);

/** Days since account creation, modulo 15. After westward travel, date can precede creationDate. */
export function calculateSettingIndex(creationDate: LocalDate, date: LocalDate): number {
  const remainder = countDaysBetween(creationDate, date) % SETTING_COUNT;
  return (remainder + SETTING_COUNT) % SETTING_COUNT;
}

export function getSettingLabel(settingIndex: number): string {
  const label = STORY_SETTINGS[settingIndex];
  if (!label) {
    throw new Error(
      `settingIndex must be from 0 to ${SETTING_COUNT - 1}, received ${settingIndex}`,
    );
  }
  return label;
}
