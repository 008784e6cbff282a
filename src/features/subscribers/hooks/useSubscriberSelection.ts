import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_SIZE } from '@/config';
import {
  fieldLimits,
  type ListSubscribersApiArg,
  type SubscriberBulkUpdate,
  type SubscriberPage,
  useBulkUpdateSubscribersMutation,
  useLazyListSubscribersQuery,
} from '@/services/api';
import { formatInteger } from '@/shared/format/money';
import { useAction } from '@/shared/hooks/useAction';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useToast } from '@/shared/overlay/ToastProvider';

const MAX_SELECTION_SIZE = fieldLimits.SubscriberBulkUpdate.subscriberIds.maxItems;

/** A selection survives a change of search or filter, so it can be collected from several. */
export function useSubscriberSelection(listArgs: ListSubscribersApiArg) {
  const { t } = useTranslation();
  const toast = useToast();
  const [listSubscribers] = useLazyListSubscribersQuery();
  const [bulkUpdate] = useBulkUpdateSubscribersMutation();
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useAndroidBack(isSelecting, () => setSelectedIds(null));

  function showSizeError() {
    toast.showError(
      t('subscribers.selection.tooMany', { limit: formatInteger(MAX_SELECTION_SIZE) }),
    );
  }

  function toggleSubscriber(id: string) {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    if (ids.size > MAX_SELECTION_SIZE) showSizeError();
    else setSelectedIds(ids);
  }

  // It includes the matches that the list has not loaded yet.
  const selectAll = useAction(async () => {
    const ids = new Set(selectedIds);
    let cursor: string | null = null;
    do {
      const args: ListSubscribersApiArg = { ...listArgs, limit: MAX_PAGE_SIZE, cursor };
      const page: SubscriberPage = await listSubscribers(args).unwrap();
      for (const { id } of page.items) ids.add(id);
      if (ids.size > MAX_SELECTION_SIZE) return showSizeError();
      cursor = page.nextCursor;
    } while (cursor);
    setSelectedIds(current => current && ids);
  });

  async function updateSelected(changes: Omit<SubscriberBulkUpdate, 'subscriberIds'>) {
    const subscriberIds = [...(selectedIds ?? [])];
    await bulkUpdate({ subscriberBulkUpdate: { subscriberIds, ...changes } }).unwrap();
    toast.showSuccess(t('subscribers.selection.updated', { count: subscriberIds.length }));
    setSelectedIds(null);
  }

  return {
    isSelecting,
    selectedIds,
    selectedCount: selectedIds?.size ?? 0,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    toggleSubscriber,
    selectAll,
    updateSelected,
  };
}

export type SubscriberSelection = ReturnType<typeof useSubscriberSelection>;
