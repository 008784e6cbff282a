import { fetchMissedNotifications } from '@/services/notifications/notificationThunks';
import { refreshOfflineCache } from '@/services/offline/offlineCacheApi';
import { flushPersistedState } from '@/services/store/persistence';
import type { AppThunk } from '@/services/store/types';

import { loadQueue } from './commit';
import { replayQueue } from './replay';

/** Location tracking synchronizes far more often than a collector's list should be downloaded. */
const MAX_CACHE_AGE_SEC = 600;

/**
 * Replays the queue, shows missed notifications and refreshes the offline cache, whatever the
 * connectivity state says. Resolves when the results are on disk, and never rejects.
 */
export function synchronize(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(loadQueue());
    await Promise.all([
      dispatch(fetchMissedNotifications()),
      dispatch(replayQueue()).then(() => dispatch(refreshOfflineCache(MAX_CACHE_AGE_SEC))),
    ]);
    await dispatch(flushPersistedState());
  };
}
