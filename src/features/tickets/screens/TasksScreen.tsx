import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toPeriod } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';
import type { TabRoutes } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { MonthPicker } from '@/shared/ui/MonthPicker';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { ActiveTasks } from '../components/ActiveTasks';
import { TaskHistory } from '../components/TaskHistory';

const SEGMENTS = ['active', 'history'] as const;
const CLOCK_INTERVAL_MS = 60_000;

export function TasksScreen() {
  const { t } = useTranslation();
  const tabNavigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Tasks'>>();
  const segment = useRoute<RouteProp<TabRoutes, 'Tasks'>>().params?.segment ?? 'active';
  const [selectedPeriod, setPeriod] = useState<string>();
  const currentPeriod = toPeriod(useNow(CLOCK_INTERVAL_MS));
  const period = selectedPeriod ?? currentPeriod;
  return (
    <Screen
      title={t('common.tabs.Tasks')}
      actions={<TasksMenu />}
      toolbar={
        <>
          <SegmentedControl
            accessibilityLabel={t('common.tabs.Tasks')}
            options={SEGMENTS.map(value => ({
              value,
              label: t(`tickets.tasks.segments.${value}`),
            }))}
            value={segment}
            onChange={newSegment => tabNavigation.setParams({ segment: newSegment })}
          />
          {segment === 'history' && <MonthPicker value={period} onChange={setPeriod} />}
        </>
      }
    >
      {segment === 'history' ? <TaskHistory period={period} /> : <ActiveTasks />}
    </Screen>
  );
}

function TasksMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('tickets.tasks.openedByMe');
  return (
    <ActionMenu
      title={t('tickets.title')}
      actions={[
        {
          icon: 'plus',
          title: t('tickets.form.addTitle'),
          subtitle: t('tickets.tasks.newTicketHint'),
          onPress: () => navigation.navigate('TicketForm'),
        },
        {
          icon: 'ticket-account',
          title,
          onPress: () =>
            navigation.navigate('TicketList', { title, filters: { openedByMe: true } }),
        },
      ]}
    />
  );
}
