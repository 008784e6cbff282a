import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppDispatch, useAppSelector } from '@/services/store/hooks';
import {
  type PendingAction,
  type RejectedAction,
  selectIsQueueUnreadable,
  selectIsReplaying,
  selectRejectedActions,
  usePendingActions,
} from '@/services/sync';
import { replayQueue } from '@/services/sync/replay';

interface Heading {
  id: 'notSent' | 'waiting';
  status: 'heading';
  count: number;
}

export type QueueRow = Heading | PendingAction | RejectedAction;

function createSection(id: Heading['id'], actions: QueueRow[]): QueueRow[] {
  return actions.length > 0 ? [{ id, status: 'heading', count: actions.length }, ...actions] : [];
}

export function useSyncQueue() {
  const dispatch = useAppDispatch();
  const pendingActions = usePendingActions();
  const rejectedActions = useAppSelector(selectRejectedActions);
  return {
    rows: [
      ...createSection('notSent', rejectedActions),
      ...createSection('waiting', pendingActions),
    ],
    pendingCount: pendingActions.length,
    isOnline: useAppSelector(selectIsOnline),
    isReplaying: useAppSelector(selectIsReplaying),
    isUnreadable: useAppSelector(selectIsQueueUnreadable),
    replay: () => dispatch(replayQueue()),
  };
}
