import type { FeatureWindow } from './extract-windows';

/** The character code of a weight of 0. */
export const ZERO_WEIGHT_CODE = 80;

export interface LinearModel {
  bias: number;
  /** The difference in weight between consecutive character codes. */
  weightStep: number;
  /** One character for each weight. Unlike an array, a string takes no time to load. */
  quantizedWeights: string;
}

/** Returns the score of the highest-scoring window, or -Infinity when windows is empty. */
export function scoreWindows(model: LinearModel, windows: readonly FeatureWindow[]): number {
  const { bias, weightStep, quantizedWeights } = model;
  const addCode = (sum: number, feature: number): number =>
    sum + quantizedWeights.charCodeAt(feature);
  let maxStepCount = -Infinity;
  for (const features of windows) {
    const stepCount = features.reduce(addCode, 0) - features.length * ZERO_WEIGHT_CODE;
    maxStepCount = Math.max(maxStepCount, stepCount);
  }
  return bias + maxStepCount * weightStep;
}
