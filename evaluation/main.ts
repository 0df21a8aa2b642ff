import { readdirSync } from 'node:fs';
import path from 'node:path';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import { detectAbuse } from '@faith-journal/domain/safety/detect-abuse';
import { detectSelfHarm } from '@faith-journal/domain/safety/detect-self-harm';
import { createAnthropicTextModel } from '../server/src/adapters/anthropic-text-model';
import { createModelRecommender } from './model-recommender';
import { readCases } from './read-cases';
import { scoreRecommendations, type Recommender } from './score-recommendations';
import { scoreSafety } from './score-safety';

const CASES_DIRECTORY = 'evaluation/cases';

function listFilePaths(): string[] {
  const filePaths = process.argv.slice(2);
  if (filePaths.length > 0) return filePaths;
  return readdirSync(CASES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .map((fileName) => path.join(CASES_DIRECTORY, fileName));
}

function createRecommenders(): Map<string, Recommender> {
  const recommenders = new Map<string, Recommender>([
    ['matchPassages', (reflection) => matchPassages(reflection, [])],
  ]);
  const { MODEL_API_KEY: apiKey, MODEL_NAME: modelName, MODEL_BASE_URL: baseUrl } = process.env;
  if (apiKey) {
    const textModel = createAnthropicTextModel({ apiKey, modelName, baseUrl });
    recommenders.set('model', createModelRecommender(textModel));
  }
  return recommenders;
}

function printSection(title: string, caseCount: number, lines: readonly string[]): void {
  console.group(`${title}, ${caseCount} cases`);
  console.log(`${lines.join('\n')}\n`);
  console.groupEnd();
}

async function evaluateFiles(): Promise<void> {
  // Every file is validated before the first model call.
  const files = listFilePaths().map((filePath) => ({ filePath, ...readCases(filePath) }));
  const recommenders = createRecommenders();

  for (const { filePath, recommendationCases, safetyCases } of files) {
    if (recommendationCases.length > 0) {
      for (const [name, recommend] of recommenders) {
        const lines = await scoreRecommendations(recommendationCases, recommend);
        printSection(`${filePath}: ${name}`, recommendationCases.length, lines);
      }
    }
    if (safetyCases.length > 0) {
      const detect = path.basename(filePath).includes('abuse') ? detectAbuse : detectSelfHarm;
      const lines = scoreSafety(safetyCases, detect);
      printSection(`${filePath}: ${detect.name}`, safetyCases.length, lines);
    }
  }
}

evaluateFiles().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
