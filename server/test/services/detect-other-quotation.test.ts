import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { describe, expect, it } from 'vitest';
import { detectOtherQuotation } from '../../src/services/detect-other-quotation';

const REF = parseRefKey('MAT 11:28');

describe('detectOtherQuotation', () => {
  it.each([
    'She whispered, "The Lord is my shepherd."',
    'She whispered, ‘The Lord is my shepherd.’',
    '“My mother always said be still, and know that I am God, whenever it stormed.”',
    '“Take my yoke upon you, and learn of me,” he read.',
    '“The grace of our Lord Jesus Christ be with you all.”',
    'I can do all things through Christ which strengtheneth me.',
  ])('detects the quotation in: %s', async (text) => {
    expect(await detectOtherQuotation(text, REF)).toBe(true);
  });

  it.each([
    'The words "all ye that labour and are heavy laden" exclude nobody.',
    '“And I will give you rest,” she repeated.',
    '“I left the boat on the other side of the harbor,” he said.',
    "“Thank God. I didn't think you'd come. Amen to that.”",
    'The tide turned.',
    '',
  ])('finds no other passage in: %s', async (text) => {
    expect(await detectOtherQuotation(text, REF)).toBe(false);
  });
});
