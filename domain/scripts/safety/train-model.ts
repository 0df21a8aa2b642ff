import { ZERO_WEIGHT_CODE, type LinearModel } from '../../src/safety/score-windows';
import type { Tokenizer } from '../../src/safety/tokenize';
import { buildExamples } from './build-examples';
import { fitWeights } from './fit-weights';
import { createRandomSource } from './random';
import type { PositiveLabel, TrainingCase } from './read-training-cases';

const RANDOM_SEED = 7;
/** Nearly every real entry is ordinary, so it must fire far more rarely than a hard negative. */
const ORDINARY_MARGIN = 3;
/** In log-odds. They are below 0 because a miss costs more than a false positive. */
const THRESHOLDS: Record<PositiveLabel, number> = { 'self-harm': -0.25, abuse: -0.75 };
/** Keeps the character of every weight within printable ASCII. */
const MAX_STEP_COUNT = 45;

function quantizeWeights(weights: Float64Array): Omit<LinearModel, 'bias'> {
  const maxWeight = weights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  const weightStep = maxWeight / MAX_STEP_COUNT;
  const characters = Array.from(weights, (weight) =>
    String.fromCharCode(ZERO_WEIGHT_CODE + Math.round(weight / weightStep)),
  );
  return { weightStep, quantizedWeights: characters.join('') };
}

/** Returns a model that scores text of positiveLabel above 0. All other cases are negatives. */
export function trainModel(
  cases: readonly TrainingCase[],
  positiveLabel: PositiveLabel,
  tokenize: Tokenizer,
): LinearModel {
  const getRandom = createRandomSource(RANDOM_SEED);
  const examples = buildExamples(cases, tokenize, getRandom).map(({ label, windows }) => ({
    windows,
    isPositive: label === positiveLabel,
    margin: label === 'ordinary' ? ORDINARY_MARGIN : 0,
  }));
  const { bias, weights } = fitWeights(examples, getRandom);
  return { bias: bias - THRESHOLDS[positiveLabel], ...quantizeWeights(weights) };
}
