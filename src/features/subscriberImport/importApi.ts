/** The generated endpoint sends JSON, and this one needs a multipart form with a long timeout. */
import { FILE_TRANSFER_TIMEOUT_MS } from '@/config';
import { api, type SubscriberImportForm, type SubscriberImportResult } from '@/services/api';
import { sendAuthorizedRequest, type StoreAccess } from '@/services/api/authorizedRequest';
import type { ApiError } from '@/services/api/errors';
import { uploadEnded, uploadProgressed } from '@/services/store/uploadProgressSlice';

export interface ImportRequest {
  fileUri: string;
  fields: Omit<SubscriberImportForm, 'file' | 'dryRun'>;
  /** Changes with the file and with `fields`, so that only a retry repeats it. Also the upload ID. */
  idempotencyKey: string;
}

const UNREADABLE_FILE_ERROR: ApiError = {
  status: 422,
  code: 'import_unreadable',
  fieldErrors: {},
  details: {},
};

async function sendImport(store: StoreAccess, request: ImportRequest, dryRun: boolean) {
  const file = await store.extra.device.files.getFormPart(request.fileUri);
  if (!file) return { error: UNREADABLE_FILE_ERROR };
  const body = new FormData();
  body.append('file', file);
  body.append('dryRun', String(dryRun));
  for (const [name, value] of Object.entries(request.fields)) {
    if (value) body.append(name, value);
  }
  const uploadId = request.idempotencyKey;
  const result = await sendAuthorizedRequest(store, {
    url: '/subscribers/import',
    method: 'POST',
    headers: { 'Idempotency-Key': dryRun ? null : request.idempotencyKey },
    body,
    timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: fraction => store.dispatch(uploadProgressed({ uploadId, fraction })),
  });
  store.dispatch(uploadEnded(uploadId));
  return result.error ? { error: result.error } : { data: result.data as SubscriberImportResult };
}

export const { usePreviewSubscriberImportQuery, useRunSubscriberImportMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      previewSubscriberImport: build.query<SubscriberImportResult, ImportRequest>({
        queryFn: (request, store) => sendImport(store as StoreAccess, request, true),
        keepUnusedDataFor: 0,
      }),
      runSubscriberImport: build.mutation<SubscriberImportResult, ImportRequest>({
        queryFn: (request, store) => sendImport(store as StoreAccess, request, false),
        invalidatesTags: ['subscribers'],
      }),
    }),
  });
