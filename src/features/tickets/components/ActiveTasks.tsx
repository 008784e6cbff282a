import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TicketDetail } from '@/services/api';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { Icon } from '@/shared/ui/Icon';
import { Summary } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Touchable } from '@/shared/ui/Touchable';
import { spacing } from '@/theme';

import { NoTasks } from './NoTasks';
import { TaskCard } from './TaskCard';
import { useActiveTasks } from '../hooks/useActiveTasks';

type TaskRow = TicketDetail | { id: 'resolvedGroup' };

/** The unfinished tickets, then the resolved ones in a group that starts collapsed. */
export function ActiveTasks() {
  const { t } = useTranslation();
  const { query, unfinishedTickets, resolvedTickets, position, now } = useActiveTasks();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows: TaskRow[] = [...unfinishedTickets];
  if (resolvedTickets.length > 0) rows.push({ id: 'resolvedGroup' });
  if (isExpanded) rows.push(...resolvedTickets);

  const groupHeader = (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.groupHeader}
    >
      <Summary
        icon="check-circle-outline"
        tone="success"
        title={t('tickets.tasks.resolvedGroup', { count: resolvedTickets.length })}
        subtitle={t('tickets.tasks.resolvedHint')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
      />
    </Touchable>
  );
  return (
    <PagedList
      query={{ ...query, items: query.data && rows }}
      banner={<SyncBanner query={query} />}
      header={unfinishedTickets.length === 0 && rows.length > 0 && <NoTasks />}
      renderItem={row =>
        'number' in row ? <TaskCard ticket={row} position={position} now={now} /> : groupHeader
      }
      empty={<NoTasks />}
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingHorizontal: spacing.lg - 1, paddingVertical: spacing.md },
});
