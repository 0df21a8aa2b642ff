import { extractWindows } from '../../src/safety/extract-windows';
import { scoreWindows } from '../../src/safety/score-windows';
import { createTokenizer } from '../../src/safety/tokenize';
import { buildLexicon } from './build-lexicon';
import { POSITIVE_LABELS, readTrainingCases, type TrainingCase } from './read-training-cases';
import { trainModel } from './train-model';

const FOLD_COUNT = 5;

interface Result extends TrainingCase {
  detectedLabels: string[];
}

/** Classifies one fold of cases with a lexicon and models that are built from the other folds. */
function classifyFold(cases: readonly TrainingCase[], foldIndex: number): Result[] {
  const trainingCases = cases.filter((_, index) => index % FOLD_COUNT !== foldIndex);
  const tokenize = createTokenizer(buildLexicon(trainingCases));
  const detectors = POSITIVE_LABELS.map((label) => ({
    label,
    model: trainModel(trainingCases, label, tokenize),
  }));

  return cases
    .filter((_, index) => index % FOLD_COUNT === foldIndex)
    .map((testCase) => {
      const windows = extractWindows(tokenize(testCase.text));
      const matches = detectors.filter(({ model }) => scoreWindows(model, windows) > 0);
      return { ...testCase, detectedLabels: matches.map(({ label }) => label) };
    });
}

function printDetectionRates(results: readonly Result[], getKey: (result: Result) => string): void {
  const rows = [...new Set(results.map(getKey))].map((key) => {
    const rowResults = results.filter((result) => getKey(result) === key);
    const rates = POSITIVE_LABELS.map((label) => {
      const count = rowResults.filter(({ detectedLabels }) =>
        detectedLabels.includes(label),
      ).length;
      return [label, `${((100 * count) / rowResults.length).toFixed(1)}%`];
    });
    return [key, { cases: rowResults.length, ...Object.fromEntries(rates) }];
  });
  console.table(Object.fromEntries(rows));
}

const allCases = readTrainingCases();
const allResults = Array.from({ length: FOLD_COUNT }, (_, index) =>
  classifyFold(allCases, index),
).flat();
printDetectionRates(allResults, ({ label }) => label);
printDetectionRates(allResults, ({ label, category }) => `${label}/${category}`);
