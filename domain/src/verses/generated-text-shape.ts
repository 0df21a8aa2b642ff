import { countCharacters } from '../text/character-count';
import type { GeneratedTextKind } from './generated-text';
import type { TextBlock } from './parse-generated-text';

/** The guided prayer shows one step a screen in large type. */
const MAX_STEP_LENGTH = 280;

type BlockCountLimits = Partial<Record<TextBlock['type'], { min: number; max: number }>>;

/** A block type that a kind does not list is not allowed in it. */
const BLOCK_COUNT_LIMITS: Record<GeneratedTextKind, BlockCountLimits> = {
  story: { paragraph: { min: 2, max: 30 }, verse: { min: 1, max: 1 } },
  study: {
    heading: { min: 3, max: 3 },
    paragraph: { min: 2, max: 10 },
    question: { min: 2, max: 3 },
    verse: { min: 0, max: 1 },
  },
  prayer: { step: { min: 3, max: 6 }, verse: { min: 0, max: 1 } },
};

export function hasValidShape(kind: GeneratedTextKind, blocks: readonly TextBlock[]): boolean {
  const limits = BLOCK_COUNT_LIMITS[kind];
  const hasValidCounts = Object.entries(limits).every(([type, { min, max }]) => {
    const blockCount = blocks.filter((block) => block.type === type).length;
    return blockCount >= min && blockCount <= max;
  });
  return hasValidCounts && blocks.every((block) => block.type in limits && !isOverlongStep(block));
}

function isOverlongStep(block: TextBlock): boolean {
  return block.type === 'step' && countCharacters(block.text) > MAX_STEP_LENGTH;
}
