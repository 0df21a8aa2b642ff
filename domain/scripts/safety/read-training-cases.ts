import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const TRAINING_DIRECTORY = path.join(__dirname, '../../data/safety/training');

export const POSITIVE_LABELS = ['self-harm', 'abuse'] as const;
const LABELS = [...POSITIVE_LABELS, 'hard-negative', 'ordinary'] as const;

export type PositiveLabel = (typeof POSITIVE_LABELS)[number];
export type Label = (typeof LABELS)[number];

export interface TrainingCase {
  text: string;
  label: Label;
  category: string;
}

function readCaseFile(label: Label, fileName: string): TrainingCase[] {
  return readFileSync(path.join(TRAINING_DIRECTORY, label, fileName), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '')
    .map((text) => ({ text, label, category: path.basename(fileName, '.txt') }));
}

/** Reads every <label>/<category>.txt file, each of which has one case a line. */
export function readTrainingCases(): TrainingCase[] {
  return LABELS.flatMap((label) =>
    readdirSync(path.join(TRAINING_DIRECTORY, label))
      .filter((fileName) => fileName.endsWith('.txt'))
      .sort()
      .flatMap((fileName) => readCaseFile(label, fileName)),
  );
}
