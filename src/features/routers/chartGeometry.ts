/** Null is an interval without a successful poll. */
export type ChartValue = number | null;

export interface Plot {
  width: number;
  height: number;
  maxValue: number;
}

interface Point {
  x: number;
  y: number;
}

export function getPoint(plot: Plot, index: number, value: number, valueCount: number): Point {
  const x = valueCount > 1 ? (index / (valueCount - 1)) * plot.width : plot.width;
  return { x, y: plot.height * (1 - Math.min(value / plot.maxValue, 1)) };
}

function splitSegments(values: ChartValue[], plot: Plot): Point[][] {
  const segments: Point[][] = [[]];
  for (const [index, value] of values.entries()) {
    if (value === null) segments.push([]);
    else segments.at(-1)?.push(getPoint(plot, index, value, values.length));
  }
  return segments;
}

/** Returns SVG paths that break at each null, so that an outage is not drawn as data. */
export function buildChartPaths(values: ChartValue[], plot: Plot) {
  let line = '';
  let area = '';
  for (const [first, ...rest] of splitSegments(values, plot)) {
    if (!first) continue;
    // The first point is repeated, so that a segment of one point is drawn as a dot.
    const path = `M${[first, first, ...rest].map(({ x, y }) => `${x},${y}`).join('L')}`;
    line += path;
    area += `${path}V${plot.height}H${first.x}Z`;
  }
  return { line, area };
}
