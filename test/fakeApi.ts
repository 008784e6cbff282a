import type { FetchInit } from '@/services/device/types';

export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body: any;
  onUploadProgress: FetchInit['onUploadProgress'];
}

/** A JSON body, or a function that returns one or a `Response`. A function that throws is a lost connection. */
type Handler = object | ((request: RecordedRequest) => unknown);

export function createJsonResponse(status: number, body: unknown) {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(status: number, code: string, members: object = {}) {
  return createJsonResponse(status, { code, message: code, fieldErrors: {}, ...members });
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

/** A network that answers from `handlers`, keyed like `GET /plans`. Other requests fail to connect. */
export function createFakeApi(handlers: Record<string, Handler> = {}) {
  const requests: RecordedRequest[] = [];

  async function fetch(url: string, init: FetchInit): Promise<Response> {
    const { pathname, searchParams } = new URL(url);
    const request = {
      method: init.method ?? 'GET',
      path: pathname,
      query: searchParams,
      headers: init.headers as Record<string, string>,
      body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
      onUploadProgress: init.onUploadProgress,
    };
    requests.push(request);
    const handler = handlers[`${request.method} ${request.path}`];
    if (!handler) throw new TypeError('Network request failed');
    const result = typeof handler === 'function' ? await handler(request) : handler;
    return result instanceof Response ? result : createJsonResponse(200, result);
  }

  function listRequests(route: string) {
    return requests.filter(({ method, path }) => `${method} ${path}` === route);
  }

  return { fetch, handlers, listRequests };
}
