/** Measured widths are rounded, and an exact fit could still wrap. */
const ROUNDING_MARGIN = 3;

export type StatsLayout = { kind: 'columns'; minWidths: number[] } | { kind: 'rows' };

/**
 * Returns equal columns if `contentWidths` fit them. A wider column takes its extra width from the
 * others' padding. Returns rows if the contents do not fit side by side.
 */
export function chooseStatsLayout(
  contentWidths: number[],
  containerWidth: number,
  gap: number,
): StatsLayout {
  const availableWidth = containerWidth - gap * (contentWidths.length - 1) - ROUNDING_MARGIN;
  const equalWidth = Math.floor(availableWidth / contentWidths.length);
  const freeWidth = contentWidths.reduce((rest, width) => rest - width, availableWidth);
  if (freeWidth < 0) return { kind: 'rows' };

  const getPadding = (width: number) => Math.max(equalWidth - width, 0);
  const totalPadding = contentWidths.reduce((total, width) => total + getPadding(width), 0);
  const paddingScale = totalPadding > freeWidth ? freeWidth / totalPadding : 1;
  const minWidths = contentWidths.map(
    width => width + Math.floor(getPadding(width) * paddingScale),
  );
  return { kind: 'columns', minWidths };
}
