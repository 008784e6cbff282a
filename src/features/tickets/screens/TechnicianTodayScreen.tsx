import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { ListTicketsApiArg } from '@/services/api';
import { CheckInCard } from '@/shared/attendance/CheckInCard';
import { TodayHero } from '@/shared/attendance/TodayHero';
import { useAttendance } from '@/shared/attendance/useAttendance';
import { toPeriod } from '@/shared/format/dates';
import { EMPTY_VALUE } from '@/shared/format/text';
import { useIsShortWindow } from '@/shared/hooks/useIsShortWindow';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Card } from '@/shared/ui/Card';
import { HeroTiles } from '@/shared/ui/Hero';
import { Column } from '@/shared/ui/Layout';
import { QueryFallback } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Stats } from '@/shared/ui/Stats';

import { CurrentJobCard } from '../components/CurrentJobCard';
import { NoTasks } from '../components/NoTasks';
import { TaskCard } from '../components/TaskCard';
import { useActiveTasks } from '../hooks/useActiveTasks';
import { findCurrentJob, isStarted } from '../ticketRules';

const MAX_OTHER_TASK_COUNT = 10;
/** Up to this height, divided by the font scale, the current job moves up to keep its button in view. */

export function TechnicianTodayScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { query, unfinishedTickets, position, now } = useActiveTasks();
  const isShortWindow = useIsShortWindow();
  const currentJob = findCurrentJob(unfinishedTickets, now);
  const isCheckedIn = useAttendance().data?.phase === 'checkedIn';
  // Until the technician checks in or sets out, checking in is the next step and stays on top.
  const isJobFirst = isShortWindow && currentJob && (isCheckedIn || isStarted(currentJob.status));
  const otherTickets = unfinishedTickets.filter(ticket => ticket !== currentJob);

  function openTasks() {
    navigation.navigate('Tabs', { screen: 'Tasks', params: { segment: 'active' } });
  }

  function openResolvedTickets(title: string, interval: ListTicketsApiArg) {
    navigation.navigate('TicketList', { title, filters: { ...interval, dateField: 'resolved' } });
  }

  const counts = [
    {
      label: t('tickets.today.toDo'),
      value: query.data?.toDoCount ?? EMPTY_VALUE,
      onPress: openTasks,
    },
    {
      label: t('tickets.today.resolvedToday'),
      value: query.data?.resolvedTodayCount ?? EMPTY_VALUE,
      onPress: () =>
        openResolvedTickets(t('tickets.today.resolvedToday'), {
          startAt: moment(now).startOf('day').toISOString(),
        }),
    },
    {
      label: t('tickets.today.thisMonth'),
      value: query.data?.resolvedThisMonthCount ?? EMPTY_VALUE,
      onPress: () =>
        openResolvedTickets(t('tickets.today.resolvedThisMonth'), { month: toPeriod(now) }),
    },
  ];
  const notices = (
    <>
      <SyncBanner query={query} />
      <CheckInCard />
    </>
  );

  return (
    <Screen>
      <ScrollContent
        onRefresh={query.refetch}
        hero={<TodayHero>{!isShortWindow && <HeroTiles items={counts} />}</TodayHero>}
      >
        {!isJobFirst && notices}
        {!query.data && <QueryFallback compact={isShortWindow} query={query} />}
        {query.data && unfinishedTickets.length === 0 && <NoTasks />}
        {currentJob && (
          <Section
            title={t(
              isStarted(currentJob.status) ? 'tickets.today.currentJob' : 'tickets.today.upNext',
            )}
          >
            <CurrentJobCard key={currentJob.id} ticket={currentJob} position={position} />
          </Section>
        )}
        {isJobFirst && notices}
        {isShortWindow && (
          <Card>
            <Stats items={counts} />
          </Card>
        )}
        {otherTickets.length > 0 && (
          <Section
            title={t(currentJob ? 'tickets.today.otherTasks' : 'tickets.today.laterTasks')}
            action={{ label: t('tickets.today.allTasks'), onPress: openTasks }}
          >
            <Column gap="sm">
              {otherTickets.slice(0, MAX_OTHER_TASK_COUNT).map(ticket => (
                <TaskCard key={ticket.id} ticket={ticket} position={position} now={now} />
              ))}
            </Column>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
