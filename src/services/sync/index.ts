export { getActionError } from './errors';
export * from './hooks';
export * from './queueThunks';
export * from './selectors';
export type * from './types';
export { isRetryable } from './transitions';
