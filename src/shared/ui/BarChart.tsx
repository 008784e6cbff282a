import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, useTheme } from '@/theme';

import { Dot } from './Badge';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';

const PLOT_HEIGHT = 120;
const AXIS_LABEL_WIDTH = 40;

interface BarChartProps {
  /** A sentence that gives a screen reader what the chart shows. */
  accessibilityLabel: string;
  series: { label: string; tone: Tone }[];
  /** One value for each series. Leave `label` out where labels would collide. */
  groups: { label?: string; values: number[] }[];
  formatValue?: (value: number) => string;
}

export function BarChart({ series, groups, formatValue = String, ...props }: BarChartProps) {
  const { tones } = useTheme();
  const maxValue = Math.max(1, ...groups.flatMap(group => group.values));
  return (
    <Column accessible role="img" aria-label={props.accessibilityLabel} gap="md">
      <View>
        <Text variant="small" color="secondaryText">
          {formatValue(maxValue)}
        </Text>
        <Divider />
        <View style={[styles.plot, { gap: groups.length > 15 ? 2 : spacing.xs + 2 }]}>
          {groups.map((group, groupIndex) => (
            <View key={groupIndex} style={styles.group}>
              {series.map(({ label, tone }, seriesIndex) => {
                const height = ((group.values[seriesIndex] ?? 0) / maxValue) * PLOT_HEIGHT;
                const backgroundColor = tones[tone].graphic;
                return <View key={label} style={[styles.bar, { height, backgroundColor }]} />;
              })}
              <View style={styles.axisLabel}>
                <Text
                  variant="small"
                  color="secondaryText"
                  align="center"
                  maxFontSizeMultiplier={1}
                >
                  {group.label}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <Divider />
      </View>
      <Row wrap gap="md" style={styles.legend}>
        {series.map(({ label, tone }) => (
          <Row key={label}>
            <Dot color={tones[tone].graphic} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  group: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  axisLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + spacing.xs,
    left: '50%',
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
  },
  legend: { marginTop: spacing.xl },
});
