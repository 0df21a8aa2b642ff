import type { Draft } from '../../state/use-drafts';

export const STEPS = ['mood', 'tags', 'text'] as const;
export type Step = (typeof STEPS)[number];

/** An edit opens at its text, and a new entry at the last step that has content. */
export function chooseInitialStep({ baseEntry, tags, text }: Draft): Step {
  if (baseEntry || text !== '') return 'text';
  return tags.length > 0 ? 'tags' : 'mood';
}
