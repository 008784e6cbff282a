import {
  api,
  fieldLimits,
  type MismatchSecret,
  type SecretImportRequest,
  type SecretImportResponse,
} from '@/services/api';
import type { ApiError } from '@/services/api/errors';
import type { AppThunk } from '@/services/store/types';

const BATCH_SIZE = fieldLimits.SecretImportRequest.pppUsernames.maxItems;

export interface UnlinkedSecret extends MismatchSecret {
  /** The PPP username. */
  id: string;
}

export const { useListUnlinkedSecretsQuery } = api.injectEndpoints({
  endpoints: build => ({
    /**
     * Reads every page of a new comparison, so that Select all covers the whole router. It provides
     * no tag: each batch of an import would otherwise read them all again.
     */
    listUnlinkedSecrets: build.query<UnlinkedSecret[], { routerId: string }>({
      keepUnusedDataFor: 0,
      async queryFn({ routerId }, { dispatch }) {
        const discard = api.endpoints.discardRouterComparison.initiate(
          { routerId },
          { track: false },
        );
        const { error } = await dispatch(discard);
        if (error) return { error: error as ApiError };

        const secrets: UnlinkedSecret[] = [];
        let cursor: string | null = null;
        do {
          const request = api.endpoints.listRouterMismatches.initiate(
            { routerId, cursor, kind: 'secret_without_subscriber', limit: BATCH_SIZE },
            { subscribe: false, forceRefetch: true },
          );
          const result = await dispatch(request);
          if (!result.isSuccess) return { error: result.error as ApiError };
          for (const { pppUsername, secret } of result.data.items) {
            if (pppUsername && secret) secrets.push({ id: pppUsername, ...secret });
          }
          cursor = result.data.nextCursor;
        } while (cursor);
        return { data: secrets };
      },
    }),
  }),
});

interface SecretImport extends SecretImportRequest {
  routerId: string;
  /**
   * A retry with the same key and options repeats the results of the batches that were already
   * imported. With other options, it reports their secrets as skipped.
   */
  idempotencyKey: string;
  onProgress: (processedCount: number) => void;
}

/** Imports any number of secrets in batches, and returns the totals. It rejects on a failure. */
export function importSecrets({
  routerId,
  idempotencyKey,
  onProgress,
  pppUsernames,
  ...options
}: SecretImport): AppThunk<Promise<SecretImportResponse>> {
  return async dispatch => {
    const skippedUsernames: string[] = [];
    const totals = { importedCount: 0, isolatedCount: 0, skippedUsernames };
    for (let offset = 0; offset < pppUsernames.length; offset += BATCH_SIZE) {
      const batch = pppUsernames.slice(offset, offset + BATCH_SIZE);
      const request = api.endpoints.importPppSecrets.initiate({
        routerId,
        'Idempotency-Key': [idempotencyKey, options.planId, options.nameSource, offset].join('-'),
        secretImportRequest: { ...options, pppUsernames: batch },
      });
      const response = await dispatch(request).unwrap();
      totals.importedCount += response.importedCount;
      totals.isolatedCount += response.isolatedCount;
      skippedUsernames.push(...response.skippedUsernames);
      onProgress(offset + batch.length);
    }
    return totals;
  };
}
