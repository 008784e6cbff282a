import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TicketStatus, TicketStatusCounts } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { TICKET_STATUS_TONES } from '@/shared/tickets/ticketAppearance';
import { Dot } from '@/shared/ui/Badge';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Layout';
import { SectionHeader } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { radius, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

const STATUS_BY_COUNT_NAME = [
  ['open', 'open'],
  ['assigned', 'assigned'],
  ['onTheWay', 'on_the_way'],
  ['inProgress', 'in_progress'],
  ['resolved', 'resolved'],
] as const;

export function TicketOverview({ counts }: { counts: TicketStatusCounts }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const navigation = useAppNavigation();
  const groups = STATUS_BY_COUNT_NAME.map(([name, status]) => ({
    status,
    count: counts[name],
    label: t(`tickets.statuses.${status}`),
    color: tones[TICKET_STATUS_TONES[status]].graphic,
  }));
  const totalCount = groups.reduce((sum, group) => sum + group.count, 0);

  function openTickets(title: string, status: TicketStatus[]) {
    navigation.navigate('TicketList', { title, filters: { status } });
  }

  return (
    <Card>
      <SectionHeader
        title={t('dashboard.activeTickets', { count: totalCount })}
        action={{
          label: t('common.seeAll'),
          onPress: () =>
            openTickets(
              t('dashboard.activeTicketsTitle'),
              groups.map(group => group.status),
            ),
        }}
      />
      <View style={[styles.bar, totalCount === 0 && { backgroundColor: colors.track }]}>
        {groups.map(
          ({ status, count, color }) =>
            count > 0 && <View key={status} style={{ flex: count, backgroundColor: color }} />,
        )}
      </View>
      <Row wrap style={styles.grid}>
        {groups.map(({ status, count, label, color }) => (
          <Touchable key={status} onPress={() => openTickets(label, [status])} style={styles.cell}>
            <Text variant="heading">{count}</Text>
            <Row gap="xs">
              <Dot color={color} />
              <Text variant="caption">{label}</Text>
            </Row>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radius.pill, overflow: 'hidden' },
  grid: { rowGap: 2 },
  cell: { minWidth: '31%', minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
