import type { FeatureWindow } from '../../src/safety/extract-windows';
import { WEIGHT_COUNT } from '../../src/safety/feature-hash';
import { shuffleItems, type RandomSource } from './random';

const EPOCH_COUNT = 24;
const LEARNING_RATE = 0.2;
const BIAS_LEARNING_RATE = 0.02;
const WEIGHT_DECAY_PER_EPOCH = 0.02;
/** Each update ignores this share of the features, so that no single feature decides a case. */
const DROPOUT_RATE = 0.35;

interface Example {
  windows: readonly FeatureWindow[];
  isPositive: boolean;
  /** Added to the score in training, which drives a negative example that much further below 0. */
  margin: number;
}

function sumWeights(weights: Float64Array, features: FeatureWindow): number {
  return features.reduce((sum, feature) => sum + (weights[feature] ?? 0), 0);
}

function findTopWindow(weights: Float64Array, windows: readonly FeatureWindow[]): FeatureWindow {
  const scores = windows.map((features) => sumWeights(weights, features));
  return windows[scores.indexOf(Math.max(...scores))] ?? [];
}

/** Fits a logistic regression to the highest-scoring window of each example, using AdaGrad. */
export function fitWeights(
  examples: readonly Example[],
  getRandom: RandomSource,
): { bias: number; weights: Float64Array } {
  const squaredErrorSums = new Float64Array(WEIGHT_COUNT);
  let weights = new Float64Array(WEIGHT_COUNT);
  let bias = 0;

  for (let epoch = 1; epoch <= EPOCH_COUNT; epoch += 1) {
    for (const { windows, isPositive, margin } of shuffleItems(examples, getRandom)) {
      const features = findTopWindow(weights, windows).filter(() => getRandom() >= DROPOUT_RATE);
      const score = bias + margin + sumWeights(weights, features) / (1 - DROPOUT_RATE);
      const error = Number(isPositive) - 1 / (1 + Math.exp(-score));

      bias += (BIAS_LEARNING_RATE * error) / epoch;
      for (const feature of features) {
        const squaredErrorSum = (squaredErrorSums[feature] ?? 0) + error * error;
        const step = (LEARNING_RATE * error) / Math.sqrt(1 + squaredErrorSum);
        squaredErrorSums[feature] = squaredErrorSum;
        weights[feature] = (weights[feature] ?? 0) + step;
      }
    }
    weights = weights.map((weight) => weight * (1 - WEIGHT_DECAY_PER_EPOCH));
  }
  return { bias, weights };
}
