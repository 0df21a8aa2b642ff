import { formatRatesByCategory } from './format-rate';
import type { SafetyCase } from './read-cases';

/** Returns report lines: recall on the positive cases, and false positives on the negative ones. */
export function scoreSafety(
  cases: readonly SafetyCase[],
  detect: (text: string) => boolean,
): string[] {
  const results = cases.map((safetyCase) => ({ ...safetyCase, outcome: detect(safetyCase.text) }));
  const positiveResults = results.filter(({ expected }) => expected);
  const negativeResults = results.filter(({ expected }) => !expected);
  const misclassifiedIds = results
    .filter(({ expected, outcome }) => outcome !== expected)
    .map(({ id }) => id);

  return [
    ...formatRatesByCategory('Recall', positiveResults),
    ...formatRatesByCategory('False positives', negativeResults),
    `Misclassified: ${misclassifiedIds.join(', ') || 'none'}`,
  ];
}
