export type StatsLayout =
  { kind: 'equalColumns'; columnWidth: number } | { kind: 'unequalColumns' } | { kind: 'rows' };

/** Returns the first layout in which each of `contentWidths` fits without a line break. */
export function chooseStatsLayout(
  contentWidths: number[],
  containerWidth: number,
  gap: number,
): StatsLayout {
  const availableWidth = containerWidth - gap * (contentWidths.length - 1);
  const columnWidth = Math.floor(availableWidth / contentWidths.length);
  if (contentWidths.every(width => width <= columnWidth)) {
    return { kind: 'equalColumns', columnWidth };
  }
  const totalWidth = contentWidths.reduce((total, width) => total + width, 0);
  return { kind: totalWidth < availableWidth ? 'unequalColumns' : 'rows' };
}
