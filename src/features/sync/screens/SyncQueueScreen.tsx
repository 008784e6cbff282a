import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SectionHeader } from '@/shared/ui/Section';
import { spacing } from '@/theme';

import { PendingActionCard } from '../components/PendingActionCard';
import { RejectedActionCard } from '../components/RejectedActionCard';
import { UnreadableQueue } from '../components/UnreadableQueue';
import { type QueueRow, useSyncQueue } from '../hooks/useSyncQueue';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const { rows, pendingCount, isOnline, isReplaying, isUnreadable, replay } = useSyncQueue();

  function renderRow(row: QueueRow) {
    if (row.status === 'pending') return <PendingActionCard action={row} />;
    if (row.status === 'rejected') return <RejectedActionCard action={row} />;
    return (
      <View style={[styles.heading, row !== rows[0] && styles.laterHeading]}>
        <SectionHeader
          title={t(`sync.queue.${row.id}`)}
          caption={t('sync.queue.changeCount', { count: row.count })}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('sync.title')}
      footer={
        pendingCount > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={t(isReplaying ? 'sync.queue.sending' : 'sync.queue.sendNow')}
            isLoading={isReplaying}
            onPress={replay}
          />
        )
      }
    >
      <PagedList
        query={{ items: rows, refetch: replay }}
        header={
          !isOnline &&
          pendingCount > 0 && (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              message={t('sync.banner.offline', { count: pendingCount })}
            />
          )
        }
        renderItem={renderRow}
        empty={
          isUnreadable ? (
            <UnreadableQueue />
          ) : (
            <EmptyState
              icon="cloud-check-outline"
              tone="success"
              title={t('sync.queue.emptyTitle')}
              message={t('sync.queue.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.xs },
  laterHeading: { marginTop: spacing.md },
});
