import { FILE_TRANSFER_TIMEOUT_MS } from '@/config';
import { sendAuthorizedRequest } from '@/services/api/authorizedRequest';
import { createTransportError, isApiError } from '@/services/api/errors';
import type { ApiRequest } from '@/services/api/http';
import { readToken } from '@/services/store/readToken';
import type { StoreApi } from '@/services/store/types';

import type { ActionClient } from './actionDefinition';
import { commitQueue } from './commit';
import { createQueueError, isRefusal } from './errors';
import { selectActionById } from './selectors';
import { updateAction } from './transitions';
import type { PendingAction } from './types';

type JsonObject = Record<string, unknown>;

/** The action's user signed out, discarded it or moved it to "Not sent" between two steps of an attempt. */
export class AttemptInterruptedError extends Error {}

function hasId(response: JsonObject): boolean {
  return typeof response.id === 'string';
}

function hasUploadUrl(response: JsonObject): boolean {
  return typeof response.url === 'string' && response.url.startsWith('/uploads/');
}

/** Returns the requests of one attempt to send `action`. */
export function createActionClient(store: StoreApi, action: PendingAction): ActionClient<unknown> {
  const { device } = store.extra;

  function storeFields(fields: Parameters<typeof updateAction>[2]): Promise<void> {
    return store.dispatch(commitQueue(queue => updateAction(queue, action.id, fields)));
  }

  async function sendRequest(
    request: ApiRequest,
    isAcknowledgement: (response: JsonObject) => boolean,
  ): Promise<JsonObject> {
    // The first read of the token is slow, so it precedes the check of who is signed in.
    await store.dispatch(readToken());
    if (selectActionById(store.getState(), action.id)?.status !== 'pending') {
      throw new AttemptInterruptedError(`Action ${action.id} is not pending for the current user`);
    }
    const result = await sendAuthorizedRequest(store, request);
    if (result.error) throw result.error;
    const response = result.data as JsonObject | null;
    if (!response || !isAcknowledgement(response)) throw createTransportError('invalid_response');
    return response;
  }

  async function uploadPhoto(): Promise<string> {
    if (action.photoUrl) return action.photoUrl;
    const { photoFileName } = action;
    const file =
      photoFileName && (await device.files.getFormPart(device.files.getDurableUri(photoFileName)));
    if (!file) throw createQueueError('photo_missing');
    const body = new FormData();
    body.append('file', file);
    const headers = { 'Idempotency-Key': `${action.id}:photo` };
    const response = await sendRequest(
      { url: '/uploads', method: 'POST', headers, body, timeoutMs: FILE_TRANSFER_TIMEOUT_MS },
      hasUploadUrl,
    );
    const photoUrl = response.url as string;
    await storeFields({ photoUrl });
    return photoUrl;
  }

  return {
    uploadPhoto,
    async uploadOptionalPhoto() {
      try {
        return await uploadPhoto();
      } catch (error) {
        if (!isApiError(error) || !isRefusal(error)) throw error;
        // Without the file, every later attempt sends the same body as this one.
        if (action.photoFileName) await storeFields({ photoFileName: null });
        return null;
      }
    },
    async submit({ url, method = 'POST', body, isAcknowledgement = hasId }) {
      if (!action.isInDoubt) await storeFields({ isInDoubt: true });
      const headers = { 'Idempotency-Key': action.id };
      return sendRequest(
        { url, method, headers, body: { ...body, capturedAt: action.createdAt } },
        isAcknowledgement,
      );
    },
  };
}
