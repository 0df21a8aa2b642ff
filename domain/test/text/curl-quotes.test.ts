import { expect, it } from 'vitest';
import { curlQuotes } from '../../src/text/curl-quotes';

it.each([
  ["God's peace", 'God’s peace'],
  ["Jesus' promise", 'Jesus’ promise'],
  ['"Fear not," he says', '“Fear not,” he says'],
  ["He calls you 'beloved'.", 'He calls you ‘beloved’.'],
  [`"'Come,' he said"`, '“‘Come,’ he said”'],
  ['“It’s enough”', '“It’s enough”'],
])('converts %s to %s', (text, expected) => {
  expect(curlQuotes(text)).toBe(expected);
});
