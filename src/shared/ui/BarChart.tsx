import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createStyleHook, spacing, type Tone, typography, useTheme } from '@/theme';

import { Dot } from './Badge';
import { getAxisStep } from './chartAxis';
import { Column, Row } from './Layout';
import { Text } from './Text';

const PLOT_HEIGHT = 160;
const AXIS_STEP_COUNT = 2;
const AXIS_LABEL_WIDTH = 40;
const BAR_RADIUS = 3;

interface Series {
  label: string;
  tone: Tone;
  /** Draws the series downwards from the zero line. */
  isBelowAxis?: boolean;
}

interface Group {
  /** Names the group above its values once it is pressed. */
  title: string;
  /** Leave it out where labels would collide. */
  axisLabel?: string;
  /** One value for each series. */
  values: number[];
}

interface Bar extends Series {
  value: number;
}

interface BarChartProps {
  /** A sentence that gives a screen reader what the chart shows. */
  accessibilityLabel: string;
  series: Series[];
  groups: Group[];
  /** Stacks a group's bars instead of setting them side by side. */
  isStacked?: boolean;
  formatValue?: (value: number) => string;
}

function getExtent(bars: Bar[], isStacked?: boolean): number {
  const values = bars.map(bar => bar.value);
  return isStacked ? values.reduce((sum, value) => sum + value, 0) : Math.max(0, ...values);
}

/** Pressing a group shows its values in the legend. */
export function BarChart({
  series,
  groups,
  isStacked,
  formatValue = String,
  ...props
}: BarChartProps) {
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const columns = groups.map(group => {
    const bars = series.map((item, index) => ({ ...item, value: group.values[index] ?? 0 }));
    return {
      ...group,
      upperBars: bars.filter(bar => !bar.isBelowAxis),
      lowerBars: bars.filter(bar => bar.isBelowAxis),
    };
  });
  const selectedColumn = columns.find((_, index) => index === selectedIndex);
  const extents = columns
    .flatMap(column => [column.upperBars, column.lowerBars])
    .map(bars => getExtent(bars, isStacked));
  const step = getAxisStep(Math.max(0, ...extents), AXIS_STEP_COUNT);
  const axisMaximum = step * AXIS_STEP_COUNT;
  const stepCount = series.some(item => item.isBelowAxis) ? 2 * AXIS_STEP_COUNT : AXIS_STEP_COUNT;
  const ticks = Array.from({ length: stepCount + 1 }, (_, index) => axisMaximum - index * step);
  const barProps = { isStacked, axisMaximum, height: (PLOT_HEIGHT * AXIS_STEP_COUNT) / stepCount };

  return (
    <Column accessible role="img" aria-label={props.accessibilityLabel} gap="md">
      <Row align="stretch" style={styles.chart}>
        <View style={styles.valueAxis}>
          {ticks.map(tick => (
            <AxisText key={tick} text={formatValue(Math.abs(tick))} />
          ))}
        </View>
        <View style={styles.plot}>
          <View style={styles.grid}>
            {ticks.map(tick => (
              <View key={tick} style={[styles.gridLine, tick === 0 && styles.zeroLine]} />
            ))}
          </View>
          {columns.map((column, index) => {
            const isSelected = column === selectedColumn;
            return (
              <Pressable
                key={column.title}
                accessible={false}
                tabIndex={-1}
                onPress={() => setSelectedIndex(isSelected ? undefined : index)}
                style={styles.column}
              >
                <View style={selectedColumn && !isSelected && styles.dimmed}>
                  <Bars bars={column.upperBars} {...barProps} />
                  {column.lowerBars.length > 0 && (
                    <View style={styles.mirrored}>
                      <Bars bars={column.lowerBars} {...barProps} />
                    </View>
                  )}
                </View>
                <View style={styles.axisLabel}>
                  <AxisText text={column.axisLabel} />
                </View>
              </Pressable>
            );
          })}
        </View>
      </Row>
      <Legend series={series} group={selectedColumn} formatValue={formatValue} />
    </Column>
  );
}

function AxisText({ text }: { text?: string }) {
  return (
    <Text aria-hidden variant="small" color="secondaryText" maxFontSizeMultiplier={1}>
      {text}
    </Text>
  );
}

interface BarsProps {
  bars: Bar[];
  isStacked?: boolean;
  axisMaximum: number;
  /** The height of a bar whose value is `axisMaximum`. */
  height: number;
}

function Bars({ bars, isStacked, axisMaximum, height }: BarsProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const shapes = bars.map(({ label, tone, value }) => (
    <View
      key={label}
      style={[
        !isStacked && [styles.adjacentBar, styles.rounded],
        { height: (value / axisMaximum) * height, backgroundColor: tones[tone].graphic },
      ]}
    />
  ));
  return (
    <View style={[styles.bars, { height }]}>
      <View style={isStacked ? [styles.stack, styles.rounded] : styles.adjacentBars}>{shapes}</View>
    </View>
  );
}

interface LegendProps {
  series: Series[];
  group?: Group;
  formatValue: (value: number) => string;
}

function Legend({ series, group, formatValue }: LegendProps) {
  const { tones } = useTheme();
  return (
    <Column gap="xs">
      {group && <Text variant="action">{group.title}</Text>}
      <Row wrap style={{ columnGap: spacing.md, rowGap: spacing.xs }}>
        {series.map(({ label, tone }, index) => (
          <Row key={label} gap="xs">
            <Dot color={tones[tone].graphic} />
            <Text variant="caption">{label}</Text>
            {group && <Text variant="action">{formatValue(group.values[index] ?? 0)}</Text>}
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chart: { height: PLOT_HEIGHT, marginTop: spacing.sm, marginBottom: spacing.xl },
  // The margin centres each label on its grid line.
  valueAxis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: -typography.small.lineHeight / 2,
  },
  plot: { flex: 1, flexDirection: 'row' },
  grid: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.border },
  zeroLine: { backgroundColor: colors.inputBorder },
  column: { flex: 1 },
  dimmed: { opacity: 0.3 },
  mirrored: { marginTop: 1, transform: [{ scaleY: -1 }] },
  bars: { justifyContent: 'flex-end', paddingHorizontal: '10%' },
  stack: { flexDirection: 'column-reverse', overflow: 'hidden' },
  adjacentBars: { flexDirection: 'row', alignItems: 'flex-end' },
  adjacentBar: { flex: 1 },
  rounded: { borderTopLeftRadius: BAR_RADIUS, borderTopRightRadius: BAR_RADIUS },
  axisLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + spacing.xs,
    left: '50%',
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
