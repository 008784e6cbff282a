import { api } from '@/services/api';
import type { Tag } from '@/services/api/tags';
import type { AppDispatch } from '@/services/store/types';

/** The server sends a change's notification and its invalidation as separate messages. */
const BATCH_DELAY_MS = 25;
const MIN_INTERVAL_MS = 1_000;

/** Batches invalidations, so that a burst of changes refetches a screen at most once a second. */
export function createTagInvalidator(dispatch: AppDispatch) {
  const pendingTags = new Set<Tag>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushTags(): void {
    const tags = [...pendingTags];
    pendingTags.clear();
    timer = tags.length > 0 ? setTimeout(flushTags, MIN_INTERVAL_MS) : undefined;
    if (tags.length > 0) dispatch(api.util.invalidateTags(tags));
  }

  return {
    invalidateTags(tags: readonly Tag[]): void {
      tags.forEach(tag => pendingTags.add(tag));
      timer ??= setTimeout(flushTags, BATCH_DELAY_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
