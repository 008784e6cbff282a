import type { Unsubscribe } from './types';

type Listener<Event> = (event: Event) => void | Promise<void>;

export interface Emitter<Event> {
  subscribe(listener: Listener<Event>): Unsubscribe;
  /** Calls every listener synchronously, and resolves when all of them have finished. */
  emit(event: Event): Promise<void>;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<Listener<Event>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all([...listeners].map(listener => listener(event)));
    },
  };
}

/** Keeps the latest event that had no listener, and delivers it to the next subscriber. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  let listenerCount = 0;
  let bufferedEvents: Event[] = [];
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      bufferedEvents.splice(0).forEach(event => void listener(event));
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    async emit(event) {
      if (listenerCount === 0) bufferedEvents = [event];
      await emitter.emit(event);
    },
  };
}
