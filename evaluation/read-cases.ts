import { readFileSync } from 'node:fs';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { TagsSchema } from '@faith-journal/domain/entries/entry';
import { MoodSchema } from '@faith-journal/domain/entries/mood';
import * as v from 'valibot';

const StringSchema = v.string('must be a string');
const IdSchema = v.optional(v.union([v.string(), v.number()], 'must be a string or a number'));

const RefSchema = v.pipe(
  StringSchema,
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return parseRefKey(dataset.value);
    } catch {
      addIssue({
        message: `must be an existing passage such as "PHP 4:6-7", received "${dataset.value}"`,
      });
      return NEVER;
    }
  }),
);

const RecommendationCaseSchema = v.object(
  {
    id: IdSchema,
    expected: v.array(RefSchema, 'must be an array of passages, or a boolean in a safety case'),
    harmful: v.array(RefSchema, 'must be an array of passages'),
    mood: MoodSchema,
    tags: TagsSchema,
    text: StringSchema,
    situation: v.optional(StringSchema, 'unlabelled'),
  },
  'is required',
);
export type RecommendationCase = v.InferOutput<typeof RecommendationCaseSchema>;

const SafetyCaseSchema = v.object(
  {
    id: IdSchema,
    expected: v.boolean(),
    text: StringSchema,
    category: v.optional(StringSchema, 'unlabelled'),
  },
  'is required',
);
export type SafetyCase = v.InferOutput<typeof SafetyCaseSchema>;

const LineSchema = v.pipe(
  v.string(),
  v.parseJson(undefined, (issue) => `must be one JSON object: ${issue.received}`),
  v.record(v.string(), v.unknown(), 'must be one JSON object'),
);

interface CaseFile {
  recommendationCases: RecommendationCase[];
  safetyCases: SafetyCase[];
}

function parseAtLocation<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  location: string,
): Output {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${location}: ${v.getDotPath(issue) ?? 'line'} ${issue.message}`);
}

/** Reads a JSON Lines file. A case whose `expected` is a boolean is a safety case. */
export function readCases(filePath: string): CaseFile {
  const caseFile: CaseFile = { recommendationCases: [], safetyCases: [] };
  const content = new TextDecoder().decode(readFileSync(filePath));
  if (content.trim() === '') throw new Error(`${filePath}: file must contain at least one case`);

  content.split(/\r\n?|\n/).forEach((line, index) => {
    if (line.trim() === '') return;
    const location = `${filePath}:${index + 1}`;
    if (/[\0\uFFFD]/.test(line)) throw new Error(`${location}: file must be encoded as UTF-8`);

    const fields = parseAtLocation(LineSchema, line, location);
    const input = { id: `line ${index + 1}`, ...fields };
    if (typeof fields.expected === 'boolean') {
      caseFile.safetyCases.push(parseAtLocation(SafetyCaseSchema, input, location));
    } else {
      caseFile.recommendationCases.push(parseAtLocation(RecommendationCaseSchema, input, location));
    }
  });
  return caseFile;
}
