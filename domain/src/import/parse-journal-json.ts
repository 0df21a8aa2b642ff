import * as v from 'valibot';
import { TimestampSchema } from '../calendar/local-date';
import { MAX_TAG_COUNT } from '../entries/entry';
import { MAX_MOOD, MIN_MOOD } from '../entries/mood';
import {
  EXPORT_APP_ID,
  EXPORT_FORMAT_VERSION,
  ExportedEntrySchema,
  ExportedVerseSchema,
} from '../export/journal-json';
import { isNoteWithinLimit } from '../sync/joined-note';
import { createRefusal, type ImportFile, type ImportRefusal, type SkippedRow } from './import-file';
import { ENTRY_COUNT_REFUSAL, MAX_IMPORT_ENTRY_COUNT } from './import-limits';

// Trimming also removes a byte order mark, which JSON.parse rejects.
const JsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());
const AppIdSchema = v.object({ app: v.literal(EXPORT_APP_ID) });
const NewerVersionSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(EXPORT_FORMAT_VERSION)),
});
const BodySchema = v.object({
  formatVersion: v.literal(EXPORT_FORMAT_VERSION),
  entries: v.array(v.unknown()),
  savedVerses: v.array(v.unknown()),
});

/** Accepts any UTC offset, since JSON tools rewrite timestamps. */
const InstantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => new Date(text).toJSON()),
  TimestampSchema,
);
const SourceEntrySchema = v.object({
  ...ExportedEntrySchema.entries,
  /** Has no limit, because planImport splits a long text. */
  text: v.string(),
  createdAt: InstantSchema,
  updatedAt: InstantSchema,
});
const SourceVerseSchema = v.object({
  ...ExportedVerseSchema.entries,
  note: v.nullable(v.pipe(v.string(), v.check(isNoteWithinLimit))),
  savedAt: InstantSchema,
});

const DAMAGED_FILE_REFUSAL = createRefusal(
  'This file is incomplete or was changed after it was exported. Try exporting your journal again.',
);

const CAUSES_BY_FIELD: Record<string, string> = {
  localDate: 'Its date is missing or isn’t written like 2024-01-31.',
  localTime: 'Its time is missing or isn’t written like 20:15.',
  mood: `Its mood isn’t a whole number from ${MIN_MOOD} to ${MAX_MOOD}.`,
  tags: `Its feelings aren’t a list of up to ${MAX_TAG_COUNT} that this app knows.`,
  text: 'Its text is missing.',
  recommendations: 'Its verses couldn’t be read.',
  createdAt: 'The time when it was written couldn’t be read.',
  updatedAt: 'The time when it was last edited couldn’t be read.',
  ref: 'Its Bible reference couldn’t be found.',
  note: 'Its note is missing or too long.',
  savedAt: 'The time when it was saved couldn’t be read.',
};

function parseItems<Item>(
  schema: v.GenericSchema<Item>,
  inputs: readonly unknown[],
  itemLabel: string,
): { items: Item[]; skippedRows: SkippedRow[] } {
  const items: Item[] = [];
  const skippedRows: SkippedRow[] = [];
  inputs.forEach((input, index) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) {
      items.push(result.output);
    } else {
      const fieldName = String(result.issues[0].path?.[0].key);
      const cause = CAUSES_BY_FIELD[fieldName] ?? 'It couldn’t be read.';
      skippedRows.push({ location: `${itemLabel} ${index + 1}`, cause });
    }
  });
  return { items, skippedRows };
}

/** Reads the output of buildJournalJson. An invalid item is skipped, and the others are kept. */
export function parseJournalJson(text: string): ImportFile | ImportRefusal {
  const json = v.safeParse(JsonSchema, text);
  if (!json.success) return DAMAGED_FILE_REFUSAL;

  if (!v.is(AppIdSchema, json.output)) {
    return createRefusal(
      'This file wasn’t exported from Faith Mood Journal. Choose a JSON export from this app, or a CSV export from Daylio.',
    );
  }
  if (v.is(NewerVersionSchema, json.output)) {
    return createRefusal(
      'This file comes from a newer version of Faith Mood Journal. Update the app, then import it again.',
    );
  }

  const body = v.safeParse(BodySchema, json.output);
  if (!body.success) return DAMAGED_FILE_REFUSAL;
  if (body.output.entries.length > MAX_IMPORT_ENTRY_COUNT) return ENTRY_COUNT_REFUSAL;

  const entries = parseItems(SourceEntrySchema, body.output.entries, 'Entry');
  const savedVerses = parseItems(SourceVerseSchema, body.output.savedVerses, 'Saved verse');
  return {
    isRefused: false,
    format: 'journal',
    entries: entries.items,
    savedVerses: savedVerses.items,
    skippedRows: [...entries.skippedRows, ...savedVerses.skippedRows],
  };
}
