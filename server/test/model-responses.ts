import { buildCandidates } from './fake-text-model';
import type { StubResponse } from './local-http-server';

export function buildMessageResponse(text: string, stopReason = 'end_turn'): StubResponse {
  return {
    body: {
      id: 'msg_test',
      type: 'message',
      role: 'assistant',
      model: 'test-model',
      content: [{ type: 'text', text }],
      stop_reason: stopReason,
      stop_sequence: null,
      usage: { input_tokens: 10, output_tokens: 10 },
    },
  };
}

export function buildPassagesResponse(refKeys: string[]): StubResponse {
  return buildMessageResponse(JSON.stringify({ passages: buildCandidates(refKeys) }));
}

export function buildErrorResponse(status: number): StubResponse {
  return {
    status,
    headers: { 'retry-after-ms': '1' },
    body: { type: 'error', error: { type: 'api_error', message: 'Request failed' } },
  };
}
