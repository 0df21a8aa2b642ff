export function formatInteger(integer: number): string {
  return integer.toLocaleString('en-US');
}

/** Returns "1 entry" or "6,246 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
