import type { GeneratedTextKey } from '@faith-journal/domain/verses/generated-text';
import { hasValidShape } from '@faith-journal/domain/verses/generated-text-shape';
import { parseGeneratedText } from '@faith-journal/domain/verses/parse-generated-text';
import { detectOtherCitation } from './detect-other-citation';
import { detectOtherQuotation } from './detect-other-quotation';

/** True when text has the shape of its kind and neither cites nor quotes a passage other than ref. */
export async function isValidGeneratedText(
  text: string,
  { kind, ref }: Pick<GeneratedTextKey, 'kind' | 'ref'>,
): Promise<boolean> {
  const blocks = parseGeneratedText(text);
  if (!hasValidShape(kind, blocks)) return false;
  const hasOtherCitation = blocks.some(
    (block) => block.type !== 'verse' && detectOtherCitation(block.text, ref),
  );
  return !hasOtherCitation && !(await detectOtherQuotation(text, ref));
}
