import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { RouterHistoryPoint, RouterHistoryRange } from '@/services/api';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { getAxisStep } from '@/shared/ui/chartAxis';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

import { AreaChart } from './AreaChart';
import { MAX_CPU_LOAD } from '../routerAppearance';

const PLOT_HEIGHT = 112;
const AXIS_STEP_COUNT = 2;
const TIME_LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const TIME_LABEL_FORMATS = { day: 'HH:mm', week: 'D MMM' };

interface HistoryChartProps {
  metric: 'cpuLoad' | 'activeSessions';
  range: RouterHistoryRange;
  /** At least one has data. */
  points: RouterHistoryPoint[];
}

/** One metric over time. Touching the plot shows the value of that interval. */
export function HistoryChart({ metric, range, points }: HistoryChartProps) {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(1);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const isCpuLoad = metric === 'cpuLoad';
  const values = points.map(point => point[metric]);
  const measuredValues = values.filter(value => value !== null);
  const average = measuredValues.reduce((sum, value) => sum + value, 0) / measuredValues.length;
  const peak = Math.max(
    ...points.map(point => point[isCpuLoad ? 'maxCpuLoad' : 'maxActiveSessions'] ?? 0),
  );
  const maxValue = isCpuLoad ? MAX_CPU_LOAD : AXIS_STEP_COUNT * getAxisStep(peak, AXIS_STEP_COUNT);
  const formatValue = (value: number) => `${Math.round(value)}${isCpuLoad ? '%' : ''}`;
  const getIndex = (fraction: number) => Math.round(fraction * (points.length - 1));

  function selectPoint({ nativeEvent }: GestureResponderEvent) {
    setSelectedIndex(getIndex(Math.min(Math.max(nativeEvent.locationX / plotWidth, 0), 1)));
  }

  function getCaption(): string {
    const point = selectedIndex === undefined ? undefined : points[selectedIndex];
    if (!point) {
      return t('routers.history.summary', {
        average: formatValue(average),
        peak: formatValue(peak),
      });
    }
    const value = point[metric];
    const valueText = value === null ? t('routers.history.noValue') : formatValue(value);
    return joinDetails(formatDateTime(point.startedAt), valueText);
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="strong">
          {t(`routers.${metric}`)}
        </Text>
        <Text variant="caption">{getCaption()}</Text>
      </View>
      <Row aria-hidden gap="xs" align="flex-start">
        <Column justify="space-between" align="flex-end" style={styles.valueAxis}>
          {[maxValue, maxValue / AXIS_STEP_COUNT, 0].map(value => (
            <AxisLabel key={value} text={formatValue(value)} />
          ))}
        </Column>
        <Column grow gap="xs">
          <View
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectPoint}
            onResponderMove={selectPoint}
            onResponderRelease={() => setSelectedIndex(undefined)}
            onResponderTerminate={() => setSelectedIndex(undefined)}
          >
            <AreaChart
              hasGrid
              values={values}
              maxValue={maxValue}
              height={PLOT_HEIGHT}
              tone={isCpuLoad ? 'brand' : 'success'}
              selectedIndex={selectedIndex}
            />
          </View>
          <Row justify="space-between" gap="none">
            {TIME_LABEL_FRACTIONS.map(fraction => {
              const time = moment(points[getIndex(fraction)]?.startedAt);
              return <AxisLabel key={fraction} text={time.format(TIME_LABEL_FORMATS[range])} />;
            })}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="small" color="secondaryText" maxFontSizeMultiplier={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Centres the first and the last label on their grid lines.
  valueAxis: { minWidth: 32, height: PLOT_HEIGHT + spacing.sm, marginTop: -spacing.xs },
});
