const LABEL_WIDTH = 36;

/** Returns a report line such as "Recall   95.0% (19/20)", for the share of true outcomes. */
export function formatRate(label: string, outcomes: readonly boolean[]): string {
  const trueCount = outcomes.filter(Boolean).length;
  const percentage =
    outcomes.length === 0 ? 'n/a' : `${((100 * trueCount) / outcomes.length).toFixed(1)}%`;
  return `${label.padEnd(LABEL_WIDTH)} ${percentage.padStart(6)} (${trueCount}/${outcomes.length})`;
}

/** Returns the overall rate, followed by an indented line for each category. */
export function formatRatesByCategory(
  label: string,
  results: readonly { category: string; outcome: boolean }[],
): string[] {
  const categories = [...new Set(results.map(({ category }) => category))].sort();
  const listOutcomes = (category?: string): boolean[] =>
    results
      .filter((result) => category === undefined || result.category === category)
      .map(({ outcome }) => outcome);

  return [
    formatRate(label, listOutcomes()),
    ...categories.map((category) => formatRate(`  ${category}`, listOutcomes(category))),
  ];
}
