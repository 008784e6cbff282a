/** Measured widths are rounded, and an exact fit could still wrap. */
const ROUNDING_MARGIN = 3;

export type StatsLayout = { kind: 'columns'; minWidths: number[] } | { kind: 'rows' };

/**
 * Returns equal columns if `contentWidths` fit them. A wider column takes its extra width from the
 * others, the last one first. Returns rows if the contents do not fit side by side.
 */
export function chooseStatsLayout(
  contentWidths: number[],
  containerWidth: number,
  gap: number,
): StatsLayout {
  const availableWidth = containerWidth - gap * (contentWidths.length - 1) - ROUNDING_MARGIN;
  const equalWidth = Math.floor(availableWidth / contentWidths.length);
  let freeWidth = contentWidths.reduce((rest, width) => rest - width, availableWidth);
  if (freeWidth < 0) return { kind: 'rows' };

  const minWidths: number[] = [];
  for (const width of contentWidths) {
    const padding = Math.min(Math.max(equalWidth - width, 0), freeWidth);
    minWidths.push(width + padding);
    freeWidth -= padding;
  }
  return { kind: 'columns', minWidths };
}
