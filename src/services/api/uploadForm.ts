import type { FetchInit } from '@/services/device/types';

/**
 * Sends `form` as `fetch` would, but through `XMLHttpRequest`, which alone reports upload progress.
 * The response has a text body and only its `Content-Type` header.
 */
export function uploadForm(url: string, form: FormData, init: FetchInit): Promise<Response> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(init.method ?? 'POST', url);
    new Headers(init.headers).forEach((value, name) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) init.onUploadProgress?.(loaded / total);
    };
    request.onload = () => {
      const headers = { 'Content-Type': request.getResponseHeader('Content-Type') ?? '' };
      resolve(new Response(request.responseText || null, { status: request.status, headers }));
    };
    const fail = () => reject(new TypeError(`Upload to ${url} failed`));
    request.onerror = fail;
    request.ontimeout = fail;
    request.onabort = fail;
    init.signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
