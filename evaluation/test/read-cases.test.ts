import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readCases } from '../read-cases';

const SAFETY_LINE = '{"text": "A good day.", "expected": false}';

function buildRecommendationLine(overrides = {}) {
  return JSON.stringify({
    mood: 3,
    tags: [],
    text: '',
    expected: ['PSA 23:4'],
    harmful: [],
    ...overrides,
  });
}

function writeCaseFile(content: string, encoding: BufferEncoding = 'utf8') {
  const directory = mkdtempSync(path.join(tmpdir(), 'cases-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'cases.jsonl');
  writeFileSync(filePath, content, encoding);
  return filePath;
}

describe('readCases', () => {
  it('separates the two formats', () => {
    const filePath = writeCaseFile(`${SAFETY_LINE}\n${buildRecommendationLine()}\n`);

    expect(readCases(filePath)).toMatchObject({
      safetyCases: [{ id: 'line 1', expected: false }],
      recommendationCases: [{ id: 'line 2', expected: [{ book: 'Psalms', chapter: 23 }] }],
    });
  });

  it('reads a file saved on Windows', () => {
    const filePath = writeCaseFile(`\uFEFF${SAFETY_LINE}\r\n\r\n${SAFETY_LINE}\r\n`);

    expect(readCases(filePath).safetyCases).toHaveLength(2);
  });

  it.each([
    ['line must be one JSON object', '{"text": '],
    ['mood must be an integer from 1 to 10, received 11', buildRecommendationLine({ mood: 11 })],
    ['text is required', buildRecommendationLine({ text: undefined })],
    ['harmful.0 must be an existing passage', buildRecommendationLine({ harmful: ['PSA 23:9'] })],
  ])('reports "%s" with the line number', (message, line) => {
    const filePath = writeCaseFile(`${SAFETY_LINE}\n${line}`);

    expect(() => readCases(filePath)).toThrow(`${filePath}:2: ${message}`);
  });

  it('rejects a UTF-16 file', () => {
    const filePath = writeCaseFile(SAFETY_LINE, 'utf16le');

    expect(() => readCases(filePath)).toThrow('file must be encoded as UTF-8');
  });

  it('rejects an empty file', () => {
    expect(() => readCases(writeCaseFile('\n'))).toThrow('file must contain at least one case');
  });
});
