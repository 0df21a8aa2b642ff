import { EMOTION_TAGS, type EmotionTag } from '../entries/emotion-tags';
import { MAX_TAG_COUNT } from '../entries/entry';
import type { DaylioRow } from './daylio-table';
import type { SourceEntry } from './import-file';
import { convertNoteToText } from './note-html';

const DEFAULT_MOODS_BY_NAME = new Map([
  ['rad', 9],
  ['good', 7],
  ['meh', 5],
  ['bad', 3],
  ['awful', 1],
]);
const TAGS_BY_NAME = new Map<string, EmotionTag>(EMOTION_TAGS.map((tag) => [tag, tag]));

function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase();
}

function splitItems(cell = ''): string[] {
  return cell
    .split('|')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

function formatItems(label: string, items: readonly string[]): string {
  return items.length > 0 ? `${label}: ${items.join(', ')}` : '';
}

function partitionActivities(activities: readonly string[]): {
  tags: EmotionTag[];
  otherActivities: string[];
} {
  const tags = new Set<EmotionTag>();
  const otherActivities: string[] = [];
  for (const activity of activities) {
    const tag = TAGS_BY_NAME.get(normalizeName(activity));
    if (tag && tags.size < MAX_TAG_COUNT) tags.add(tag);
    else otherActivities.push(activity);
  }
  return { tags: [...tags], otherActivities };
}

/** The title, the scales and every activity that does not become a tag are kept in the text. */
export function readRowContent({ cells }: DaylioRow): Pick<SourceEntry, 'mood' | 'tags' | 'text'> {
  const moodName = normalizeName(cells.mood ?? '');
  const { tags, otherActivities } = partitionActivities(splitItems(cells.activities));
  const paragraphs = [
    cells.note_title,
    cells.note && convertNoteToText(cells.note),
    formatItems('Activities', otherActivities),
    formatItems('Scales', splitItems(cells.scales)),
  ];
  return {
    mood: DEFAULT_MOODS_BY_NAME.get(moodName) ?? moodName,
    tags,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
