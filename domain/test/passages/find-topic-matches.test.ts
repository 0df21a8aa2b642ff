import { describe, expect, it } from 'vitest';
import { findTopicMatches } from '../../src/passages/find-topic-matches';

describe('findTopicMatches', () => {
  it('returns a term under the field in which its topic lists it', () => {
    const match = findTopicMatches(['pass awai']).find(({ topic }) => topic.id === 'bereavement');

    expect(match?.terms).toEqual({ cues: ['pass awai'], hints: [], context: [] });
  });

  it('finds no topic for the name of an Object.prototype property', () => {
    expect(findTopicMatches(['constructor'])).toEqual([]);
  });
});
