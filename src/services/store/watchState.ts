import type { AppStore } from './createAppStore';
import type { RootState } from './types';

/**
 * Runs `effect` with the selected value now and whenever it changes. Like a React effect, `effect`
 * may return a cleanup function. Returns a function that stops watching and cleans up.
 */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => (() => void) | void,
): () => void {
  let value = select(store.getState());
  let cleanUp: (() => void) | void;
  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    cleanUp?.();
    cleanUp = effect(value);
  });
  cleanUp = effect(value);
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
