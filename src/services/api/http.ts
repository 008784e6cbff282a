import { REQUEST_TIMEOUT_MS } from '@/config';
import type { DeviceServices, FetchInit } from '@/services/device/types';

import { type ApiError, createTransportError, isApiError } from './errors';

export interface ApiRequest {
  /** A path on the server, such as `/plans`. */
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
  timeoutMs?: number;
  /** Expects a file of this media type, and returns it as a `Uint8Array`. */
  fileType?: string;
  onUploadProgress?: FetchInit['onUploadProgress'];
}

export type ApiResult = { data: unknown; error?: undefined } | { error: ApiError };

interface Connection {
  fetch: DeviceServices['fetch'];
  serverUrl: string;
  token: string | null;
}

function buildQueryString(params: Record<string, unknown> = {}): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(item => item !== undefined && item !== null && item !== '')
      .map(item => `${name}=${encodeURIComponent(String(item))}`),
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function buildRequestInit(request: ApiRequest, token: string | null): FetchInit {
  const isJson = request.body !== undefined && !(request.body instanceof FormData);
  const headers = Object.entries({
    ...request.headers,
    Authorization: token && `Bearer ${token}`,
    // The phone's HTTP cache would keep responses on disk after a sign-out.
    'Cache-Control': 'no-store',
    'Content-Type': isJson ? 'application/json' : null,
    'X-Device-Time': new Date().toISOString(),
  }).filter((header): header is [string, string] => Boolean(header[1]));
  return {
    method: request.method ?? 'GET',
    headers: Object.fromEntries(headers),
    body: isJson ? JSON.stringify(request.body) : (request.body as FormData | undefined),
    onUploadProgress: request.onUploadProgress,
  };
}

/** Anything but the API's own media types, such as a Wi-Fi login page, is an invalid response. */
async function parseResponse(response: Response, fileType?: string): Promise<ApiResult> {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (response.status === 204) return { data: null };
  if (response.ok && contentType === fileType) {
    return { data: new Uint8Array(await response.arrayBuffer()) };
  }
  if (contentType.startsWith('application/json')) {
    const body: unknown = await response.json();
    if (response.ok) return { data: body };
    if (isApiError(body)) {
      const { code, fieldErrors, ...details } = body;
      const error = { status: response.status, code, fieldErrors, details };
      return { error: error as unknown as ApiError };
    }
  }
  return { error: createTransportError('invalid_response') };
}

/** Sends `request` and never rejects. The timeout covers the response body too. */
export async function sendRequest(connection: Connection, request: ApiRequest): Promise<ApiResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);
  try {
    const response = await connection.fetch(
      connection.serverUrl + request.url + buildQueryString(request.params),
      { ...buildRequestInit(request, connection.token), signal: controller.signal },
    );
    return await parseResponse(response, request.fileType);
  } catch {
    return { error: createTransportError(controller.signal.aborted ? 'timeout' : 'network_error') };
  } finally {
    clearTimeout(timer);
  }
}
