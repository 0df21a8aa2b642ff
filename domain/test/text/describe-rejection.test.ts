import { expect, it } from 'vitest';
import { describeRejection } from '../../src/text/describe-rejection';

it.each([
  ['entry.localDate must be a string', 'this entry’s date'],
  ['records.0.tags.1 must be one of the 24 emotion tags', 'this entry’s feelings'],
  ['writeIds must not contain the ID of another entry', 'this entry'],
  ['The request is malformed', 'this entry'],
])('describes "%s" as a refusal of %s', (reason, expectedText) => {
  expect(describeRejection(reason, 'entry')).toBe(`Your account couldn’t accept ${expectedText}.`);
});
