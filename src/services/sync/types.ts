import type { ActionInput } from './actionDefinition';
import type { ActionKind, ActionTypes } from './actions';
import type { ActionError, ActionErrorCode } from './errors';

/** `photoUri` may be temporary: the queue keeps its own copy of the file. */
export type NewAction = ActionInput<ActionTypes> & { photoUri?: string };

interface ActionFields {
  /** Also the `Idempotency-Key`. */
  id: string;
  userId: string;
  /** When the user recorded the action, on the phone's clock. Sent as `capturedAt`. */
  createdAt: string;
  /** The number of failed attempts. */
  attempts: number;
  /** Why the last attempt failed, or why the action is not sent. */
  errorCode: ActionErrorCode | null;
  /** The placeholders of the error's text. */
  errorDetails?: ActionError['details'];
  /** The write was sent without an answer, so the server may have recorded it. */
  isInDoubt: boolean;
  /** The durable copy of the photo. */
  photoFileName: string | null;
  /** Set once the photo is uploaded. */
  photoUrl: string | null;
}

type OfEachKind<Fields> = {
  [Kind in ActionKind]: { kind: Kind; payload: ActionTypes[Kind]['payload'] } & Fields;
}[ActionKind];

export type PendingAction = OfEachKind<ActionFields & { status: 'pending' }>;

export type RejectedAction = OfEachKind<
  ActionFields & {
    status: 'rejected';
    /** The action that replaced this one, which can then not be retried. */
    replacedBy: { id: string; relation: 'followUp' | 'newerAction' } | null;
  }
>;

export type DeliveredAction = {
  [Kind in ActionKind]: ActionFields & {
    kind: Kind;
    payload: ActionTypes[Kind]['payload'];
    status: 'delivered';
    response: ActionTypes[Kind]['response'];
    /** The queue's `deliveryCount` after this delivery. */
    deliveryNumber: number;
    deliveredAt: string;
  };
}[ActionKind];

export type QueuedAction = PendingAction | RejectedAction | DeliveredAction;

/** An action that a screen shows over the server's data. */
export type AppliedAction = PendingAction | DeliveredAction;

export interface Queue {
  /** Every user's actions. The pending ones are in replay order, the delivered in delivery order. */
  actions: QueuedAction[];
  deliveryCount: number;
}
