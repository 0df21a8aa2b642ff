import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTokenizer } from '../../src/safety/tokenize';
import { buildLexicon } from './build-lexicon';
import { POSITIVE_LABELS, readTrainingCases } from './read-training-cases';
import { trainModel } from './train-model';

function writeGeneratedFile(name: string, content: object): void {
  const outputPath = path.join(__dirname, `../../data/safety/${name}.generated.json`);
  writeFileSync(outputPath, `${JSON.stringify(content)}\n`);
}

const cases = readTrainingCases();
const lexicon = buildLexicon(cases);
const tokenize = createTokenizer(lexicon);
writeGeneratedFile('lexicon', lexicon);
for (const label of POSITIVE_LABELS) {
  writeGeneratedFile(`${label}-model`, trainModel(cases, label, tokenize));
}
