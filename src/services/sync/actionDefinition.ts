import type { Tag } from '@/services/api/tags';

/** For each action kind of a domain, its stored payload and the API's response. */
export type ActionTypeMap = Record<string, { payload: unknown; response: unknown }>;

export type ActionInput<Types extends ActionTypeMap> = {
  [Kind in keyof Types]: { kind: Kind; payload: Types[Kind]['payload'] };
}[keyof Types];

export interface ActionDescription {
  /** What was done, such as "Note". */
  title: string;
  /** The ticket or subscriber. */
  subject?: string;
  /** What the user typed, in full. */
  content?: string;
}

export interface WriteRequest<Body> {
  url: string;
  /** Defaults to POST. */
  method?: 'POST' | 'PUT';
  /** The queue adds `capturedAt`. Must be the same on every attempt. */
  body: Body;
  /** Recognises the API's own response. By default, it must have a string `id`. */
  isAcknowledgement?: (response: Record<string, unknown>) => boolean;
}

/** Each method rejects when the attempt fails, and `send` must let that rejection through. */
export interface ActionClient<Response> {
  /** Uploads the action's photo once, and returns its URL. */
  uploadPhoto(): Promise<string>;
  /** Like `uploadPhoto`, but returns null if there is no photo or the server refuses it. */
  uploadOptionalPhoto(): Promise<string | null>;
  /** Sends the write with the action's `id` as its `Idempotency-Key`. Call it once, last. */
  submit<Body extends object>(request: WriteRequest<Body>): Promise<Response>;
}

export interface ActionDefinition<Payload, Response, FollowUp> {
  /** Invalidated after a delivery or a refusal. */
  tags: Tag[];
  describe(payload: Payload): ActionDescription;
  send(payload: Payload, client: ActionClient<Response>): Promise<Response>;
  /**
   * Names a group of actions that are valid only in order, such as one ticket's statuses. When one
   * is not sent, the later ones are not sent either, and a new one supersedes those not sent.
   */
  getGroupKey?(payload: Payload): string;
  /** Returns the action that replaces a refused one. It takes over the photo and capture time. */
  createFollowUp?(payload: Payload, refusal: { actionId: string; code: string }): FollowUp;
}

export type ActionDefinitions<Types extends ActionTypeMap> = {
  [Kind in keyof Types]: ActionDefinition<
    Types[Kind]['payload'],
    Types[Kind]['response'],
    ActionInput<Types>
  >;
};
