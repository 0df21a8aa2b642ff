export const TAGS_BY_VALENCE = {
  positive: [
    'grateful',
    'joyful',
    'peaceful',
    'hopeful',
    'loved',
    'content',
    'confident',
    'inspired',
  ],
  neutral: ['reflective', 'tired', 'uncertain', 'restless', 'numb', 'doubting'],
  negative: [
    'anxious',
    'afraid',
    'sad',
    'lonely',
    'angry',
    'overwhelmed',
    'ashamed',
    'grieving',
    'discouraged',
    'hurt',
  ],
} as const;

export type Valence = keyof typeof TAGS_BY_VALENCE;
export type EmotionTag = (typeof TAGS_BY_VALENCE)[Valence][number];

export const EMOTION_TAGS: readonly EmotionTag[] = Object.values(TAGS_BY_VALENCE).flat();

const POSITIVE_TAGS = new Set<EmotionTag>(TAGS_BY_VALENCE.positive);
const NEGATIVE_TAGS = new Set<EmotionTag>(TAGS_BY_VALENCE.negative);

export function getTagValence(tag: EmotionTag): Valence {
  if (POSITIVE_TAGS.has(tag)) return 'positive';
  return NEGATIVE_TAGS.has(tag) ? 'negative' : 'neutral';
}

export function getTagLabel(tag: EmotionTag): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}
