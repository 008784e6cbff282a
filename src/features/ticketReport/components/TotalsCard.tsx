import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TicketReport } from '@/services/api';
import { formatPeriod } from '@/shared/format/dates';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Layout';
import { Stats } from '@/shared/ui/Stats';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { radius, spacing, useTheme } from '@/theme';

import { useFigures } from '../hooks/useFigures';
import { SERIES } from '../series';

export function TotalsCard({ report }: { report: TicketReport }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { buildCountStat, buildMedianStat } = useFigures();
  const month = formatPeriod(report.month);
  return (
    <Card>
      <Row wrap align="stretch">
        {SERIES.map(({ name, tone: seriesTone }) => {
          const { label, value, onPress } = buildCountStat(name, report[name], month);
          const tone = onPress ? seriesTone : 'neutral';
          return (
            <Touchable
              key={name}
              disabled={!onPress}
              onPress={onPress}
              style={[styles.tile, { backgroundColor: tones[tone].background }]}
            >
              <Text variant="title" tone={tone}>
                {value}
              </Text>
              <Text variant="caption" tone={tone}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Stats
        items={[
          buildMedianStat('arrive', report.medianTimeToArriveSec),
          buildMedianStat('resolve', report.medianTimeToResolveSec),
        ]}
      />
      <Text variant="caption">{t('ticketReport.medians.explanation')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '28%', padding: spacing.md, borderRadius: radius.button },
});
