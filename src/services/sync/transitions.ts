/** Every change of the queue, as a pure function. */
import type { ActionInput } from './actionDefinition';
import { type ActionTypes, getActionDefinition } from './actions';
import type { ActionErrorCode } from './errors';
import type { DeliveredAction, PendingAction, Queue, QueuedAction, RejectedAction } from './types';

/** Delivered actions stay for the screens that follow them, such as a provisional receipt. */
const RETAINED_DELIVERY_COUNT = 50;

type InitialFields = Pick<PendingAction, 'id' | 'userId' | 'createdAt' | 'photoFileName'>;
type AttemptFields = Pick<
  PendingAction,
  'attempts' | 'errorCode' | 'errorDetails' | 'isInDoubt' | 'photoFileName' | 'photoUrl'
>;

export function createPendingAction(
  { kind, payload }: ActionInput<ActionTypes>,
  fields: InitialFields,
): PendingAction {
  const attemptFields = { attempts: 0, errorCode: null, isInDoubt: false, photoUrl: null };
  return { kind, payload, status: 'pending', ...attemptFields, ...fields } as PendingAction;
}

export function findAction(queue: Queue, actionId: string): QueuedAction | undefined {
  return queue.actions.find(action => action.id === actionId);
}

export function isRetryable(action: QueuedAction): action is RejectedAction {
  return action.status === 'rejected' && action.replacedBy === null;
}

function getGroupKey({ kind, payload, id }: QueuedAction): string {
  return getActionDefinition(kind).getGroupKey?.(payload) ?? id;
}

function isSameGroup(first: QueuedAction, second: QueuedAction): boolean {
  return first.userId === second.userId && getGroupKey(first) === getGroupKey(second);
}

function toRejected(action: QueuedAction, errorCode: ActionErrorCode): RejectedAction {
  return { ...action, status: 'rejected', errorCode, replacedBy: null };
}

function toPending({ replacedBy: _replacedBy, ...action }: RejectedAction): PendingAction {
  return { ...action, status: 'pending', attempts: 0, errorCode: null };
}

export function appendAction(queue: Queue, newAction: PendingAction): Queue {
  const replacedBy = { id: newAction.id, relation: 'newerAction' } as const;
  const actions = queue.actions.map(action =>
    isRetryable(action) && isSameGroup(action, newAction) ? { ...action, replacedBy } : action,
  );
  return { ...queue, actions: [...actions, newAction] };
}

export function updateAction(
  queue: Queue,
  actionId: string,
  fields: Partial<AttemptFields>,
): Queue {
  const actions = queue.actions.map(action =>
    action.id === actionId ? { ...action, ...fields } : action,
  );
  return { ...queue, actions };
}

export function removeAction(queue: Queue, actionId: string): Queue {
  return { ...queue, actions: queue.actions.filter(action => action.id !== actionId) };
}

/** Also applies to an action that the user moved to "Not sent" while its request was in flight. */
export function markDelivered(queue: Queue, actionId: string, response: unknown): Queue {
  const action = findAction(queue, actionId);
  if (!action) return queue;
  const deliveryCount = queue.deliveryCount + 1;
  const deliveredAction = {
    ...action,
    status: 'delivered',
    errorCode: null,
    isInDoubt: false,
    photoFileName: null,
    response,
    deliveryNumber: deliveryCount,
    deliveredAt: new Date().toISOString(),
  } as DeliveredAction;
  const otherActions = removeAction(queue, actionId).actions.filter(
    other =>
      other.status !== 'delivered' ||
      other.deliveryNumber > deliveryCount - RETAINED_DELIVERY_COUNT,
  );
  return { actions: [...otherActions, deliveredAction], deliveryCount };
}

/** Moves a pending action to "Not sent", with the later actions of its group. */
export function markRejected(queue: Queue, actionId: string, errorCode: ActionErrorCode): Queue {
  const rejectedIndex = queue.actions.findIndex(action => action.id === actionId);
  const rejectedAction = queue.actions[rejectedIndex];
  if (rejectedAction?.status !== 'pending') return queue;
  const actions = queue.actions.map((action, index) => {
    if (index === rejectedIndex) return toRejected(action, errorCode);
    const isDependent =
      index > rejectedIndex && action.status === 'pending' && isSameGroup(action, rejectedAction);
    return isDependent ? toRejected(action, 'earlier_action_not_sent') : action;
  });
  return { ...queue, actions };
}

/** Rejects an action that the server refused, and puts its follow-up, if any, in its position. */
export function markRefused(queue: Queue, actionId: string, code: ActionErrorCode): Queue {
  const rejectedQueue = markRejected(queue, actionId, code);
  // This code means that the server has recorded the action, so a follow-up would count it twice.
  if (code === 'idempotency_key_reused') return rejectedQueue;

  const actions = rejectedQueue.actions.flatMap<QueuedAction>(action => {
    if (action.id !== actionId || !isRetryable(action)) return action;
    const { kind, payload, userId, createdAt, photoFileName, photoUrl } = action;
    const input = getActionDefinition(kind).createFollowUp?.(payload, { actionId, code });
    if (!input) return action;
    const id = `${actionId}:follow-up`;
    const replacedBy = { id, relation: 'followUp' } as const;
    return [
      { ...action, errorCode: code, isInDoubt: false, photoFileName: null, replacedBy },
      { ...createPendingAction(input, { id, userId, createdAt, photoFileName }), photoUrl },
    ];
  });
  return { ...queue, actions };
}

/** Returns a rejected action to the end of the queue, with the rest of its group in their order. */
export function markRetried(queue: Queue, actionId: string): Queue {
  const retriedAction = findAction(queue, actionId);
  if (!retriedAction || !isRetryable(retriedAction)) return queue;
  const group = queue.actions
    .filter(isRetryable)
    .filter(action => isSameGroup(action, retriedAction));
  const otherActions = queue.actions.filter(action => !group.some(({ id }) => id === action.id));
  return { ...queue, actions: [...otherActions, ...group.map(toPending)] };
}
