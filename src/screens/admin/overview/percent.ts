/** Rounds `count / total` to a whole percentage that is 0 only for none, and 100 only for all. */
export function computePercent(count: number, total: number): number {
  const percent = Math.round((100 * count) / total);
  return count === 0 || count === total
    ? percent
    : Math.min(99, Math.max(1, percent));
}
