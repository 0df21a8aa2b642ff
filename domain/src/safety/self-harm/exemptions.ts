import type { Rule } from '../rule';

export const EXEMPTIONS: readonly Rule[] = [
  { example: 'I want to die to self.', pattern: '[die] to (self|myself|sin)' },
  {
    example: 'I am killing myself trying to finish.',
    pattern: '[killing|killed] myself (trying|tripping)',
  },
  { example: 'I am not suicidal.', pattern: 'am not [suicidal]' },
];
