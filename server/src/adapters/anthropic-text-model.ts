import Anthropic from '@anthropic-ai/sdk';
import { BOOK_NAMES } from '@faith-journal/domain/bible/books';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import type { TextModel } from '../ports/text-model';
import { buildGenerationMessage, buildGenerationSystemPrompt } from './generation-prompt';
import { buildRecommendationMessage, RECOMMENDATION_SYSTEM_PROMPT } from './recommendation-prompt';

/** Covers both attempts and the backoff between them. The SDK's own timeout is per attempt. */
const CALL_TIMEOUT_MS = 20_000;
const MAX_OUTPUT_TOKEN_COUNT = 2048;

interface AnthropicOptions {
  apiKey: string;
  modelName?: string;
  baseUrl?: string;
}

/** A refusal or a truncation. The log records `code`, not the message. */
class StopReasonError extends Error {
  constructor(readonly code: Anthropic.StopReason | null) {
    super(`stop_reason must be end_turn, received ${code}`);
  }
}

const IntegerSchema = v.pipe(v.number(), v.integer());

const CandidateSchema = v.object({
  book: v.string(),
  chapter: IntegerSchema,
  verseStart: IntegerSchema,
  verseEnd: v.nullable(IntegerSchema),
  reason: v.string(),
});

/** Accepts any book name, so that one invalid item does not discard the others. */
const OutputSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ passages: v.array(CandidateSchema) }),
);

const RECOMMENDATION_FORMAT: Anthropic.JSONOutputFormat = {
  type: 'json_schema',
  schema: {
    ...toJsonSchema(
      v.strictObject({
        passages: v.array(
          v.strictObject({ ...CandidateSchema.entries, book: v.picklist(BOOK_NAMES) }),
        ),
      }),
    ),
  },
};

export function createAnthropicTextModel({
  apiKey,
  modelName = 'claude-sonnet-5-6',
  baseUrl = 'https://api.anthropic.com',
}: AnthropicOptions): TextModel {
  // Logging and tracing are off because environment variables could make both record prompts.
  const client = new Anthropic({
    apiKey,
    baseURL: baseUrl,
    maxRetries: 1,
    logLevel: 'off',
    openTelemetry: false,
  });

  async function requestText(
    system: string,
    content: string,
    format?: Anthropic.JSONOutputFormat,
  ): Promise<string> {
    const message = await client.messages.create(
      {
        model: modelName,
        max_tokens: MAX_OUTPUT_TOKEN_COUNT,
        system,
        messages: [{ role: 'user', content }],
        output_config: format && { format },
      },
      { signal: AbortSignal.timeout(CALL_TIMEOUT_MS) },
    );
    if (message.stop_reason !== 'end_turn') throw new StopReasonError(message.stop_reason);
    return message.content.map((block) => (block.type === 'text' ? block.text : '')).join('');
  }

  return {
    async recommendVerses(request) {
      const output = await requestText(
        RECOMMENDATION_SYSTEM_PROMPT,
        buildRecommendationMessage(request),
        RECOMMENDATION_FORMAT,
      );
      // A ValiError would carry the output, which may repeat journal text, into the log.
      const result = v.safeParse(OutputSchema, output);
      if (!result.success) throw new Error('model output does not match the passages schema');
      return result.output.passages;
    },

    generateText(request) {
      return requestText(
        buildGenerationSystemPrompt(request.kind),
        buildGenerationMessage(request),
      );
    },
  };
}
