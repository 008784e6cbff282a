import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { type Tone, useTheme } from '@/theme';

import { buildChartPaths, type ChartValue, getPoint } from '../chartGeometry';

const MARKER_RADIUS = 4;
const GRID_FRACTIONS = [0, 0.5, 1];

interface AreaChartProps {
  values: ChartValue[];
  maxValue: number;
  height: number;
  tone: Tone;
  hasGrid?: boolean;
  selectedIndex?: number;
}

/** Decorative: its parent states the figures in text. */
export function AreaChart({ values, maxValue, height, tone, ...props }: AreaChartProps) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const color = tones[tone].graphic;
  // The inset keeps the stroke and the marker inside the SVG's bounds.
  const plot = { width: width - 2 * MARKER_RADIUS, height: height - 2 * MARKER_RADIUS, maxValue };
  const { line, area } = buildChartPaths(values, plot);
  const { selectedIndex } = props;
  const selectedValue = selectedIndex === undefined ? null : (values[selectedIndex] ?? null);
  const marker = getPoint(plot, selectedIndex ?? 0, selectedValue ?? 0, values.length);

  return (
    <View
      aria-hidden
      style={{ height, pointerEvents: 'none' }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <G transform={`translate(${MARKER_RADIUS} ${MARKER_RADIUS})`}>
            {props.hasGrid &&
              GRID_FRACTIONS.map(fraction => {
                const y = plot.height * fraction;
                return <Line key={fraction} x2={plot.width} y1={y} y2={y} stroke={colors.border} />;
              })}
            <Path d={area} fill={color} fillOpacity={0.14} />
            <Path
              d={line}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {selectedIndex !== undefined && (
              <Line x1={marker.x} x2={marker.x} y2={plot.height} stroke={colors.inputBorder} />
            )}
            {selectedValue !== null && (
              <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={color} />
            )}
          </G>
        </Svg>
      )}
    </View>
  );
}
