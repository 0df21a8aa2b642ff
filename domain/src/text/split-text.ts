/**
 * Splits text into parts of at most maxLength code points, which concatenate to text. A part ends
 * after a space or line break when its second half has one.
 */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];

  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    // A code point has at most two UTF-16 units.
    const codePoints = Array.from(text.slice(startIndex, startIndex + 2 * maxLength));
    let part = codePoints.slice(0, maxLength).join('');
    const isLastPart = startIndex + part.length === text.length;
    const boundaryIndex = Math.max(part.lastIndexOf(' '), part.lastIndexOf('\n')) + 1;
    if (!isLastPart && boundaryIndex > part.length / 2) part = part.slice(0, boundaryIndex);
    parts.push(part);
    startIndex += part.length;
  }
  return parts;
}
