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
    '“I will not leave you comfortless.”',
    '“For I am with thee.”',
    '“Ask, and it shall be given you.”',
    'The gift of God is eternal life through Jesus Christ our Lord.',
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

  it.each([
    '“I will pray for you.”',
    '“I will go with you,” Amara said.',
    '“I will not leave you,” he said.',
    '“What shall I do now?”',
  ])('accepts a short clause of common words: %s', async (text) => {
    expect(await detectOtherQuotation(text, REF)).toBe(false);
  });

  it.each([
    '5. In the name of our Lord Jesus Christ. Amen.',
    '4. In the name of the Father, and of the Son, and of the Holy Ghost. Amen.',
    '“Bless this food, in the name of the Father, and of the Son, and of the Holy Spirit.”',
    '“Through Jesus Christ our Lord,” they said together.',
  ])('accepts a customary prayer ending: %s', async (text) => {
    expect(await detectOtherQuotation(text, REF)).toBe(false);
  });
});
