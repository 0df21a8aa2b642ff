import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { createImportedEntry, createImportedVerse } from '../../src/import/imported-records';
import { parseImportFile } from '../../src/import/parse-import-file';
import { planImport, type CurrentJournal } from '../../src/import/plan-import';

const DEFAULT_ROW = {
  full_date: '2024-03-04',
  date: '',
  weekday: '',
  time: '20:15',
  mood: 'good',
  activities: '',
  scales: '',
  note_title: '',
  note: '',
};

export function buildDaylioCsv(...rows: Partial<typeof DEFAULT_ROW>[]) {
  return Papa.unparse(
    rows.map((row) => ({ ...DEFAULT_ROW, ...row })),
    { newline: '\n' },
  );
}

export function parseAcceptedFile(text: string) {
  const file = parseImportFile(text);
  if (file.isRefused) throw new Error(`text was refused: ${file.message}`);
  return file;
}

interface RunImportOptions extends Partial<CurrentJournal> {
  timeZone?: string;
  /** The mood for every unknown name. */
  customMood?: number;
}

/** Returns the plan for text, with the records that it adds to the journal in options. */
export function runImport(text: string, options: RunImportOptions = {}) {
  const { entries = [], savedVerses = [], timeZone = 'America/Chicago', customMood = 4 } = options;
  const plan = planImport(parseAcceptedFile(text), { entries, savedVerses });
  const moodsByName = new Map(plan.unknownMoods.map(({ name }) => [name, customMood]));
  return {
    plan,
    entries: plan.entries.map((entry) =>
      createImportedEntry(entry, { moodsByName, timeZone, createUuid: randomUUID }),
    ),
    savedVerses: plan.savedVerses.map((verse) => createImportedVerse(verse, randomUUID)),
  };
}
