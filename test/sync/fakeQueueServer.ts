/** The server's rules that the queue depends on: sessions, idempotency keys and refusals. */
import type { NotificationResponse } from '@/services/api';

import { buildToday } from '../attendance/buildAttendance';
import { createErrorResponse, createJsonResponse } from '../fakeApi';

export const FAULTS = [
  'lostRequest',
  'lostResponse',
  'loginPage',
  'loginPageJson',
  'serverError',
  'rateLimit',
  'requestTimeout',
] as const;

export type Fault = (typeof FAULTS)[number];

export interface RecordedWrite {
  userId: string;
  key: string;
  path: string;
  body: Record<string, unknown>;
}

const INVOICE_AMOUNT = 200_000;
const ROLES_BY_USER_ID: Record<string, string> = {
  agus: 'technician',
  budi: 'technician',
  dewi: 'collector',
};

const respond = (body: unknown) => createJsonResponse(200, body);

const FAULT_RESPONSES: Record<Exclude<Fault, 'lostResponse'>, () => Response> = {
  lostRequest: () => {
    throw new TypeError('Network request failed');
  },
  loginPage: () => new Response('<h1>Log in</h1>', { headers: { 'Content-Type': 'text/html' } }),
  loginPageJson: () => respond({ success: true }),
  serverError: () => createErrorResponse(500, 'internal_error'),
  rateLimit: () => createErrorResponse(429, 'too_many_attempts'),
  requestTimeout: () => new Response('', { status: 408 }),
};

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createFakeQueueServer() {
  const writes: RecordedWrite[] = [];
  const notifications: NotificationResponse[] = [];
  const tickets = [
    { id: 't1', status: 'assigned' },
    { id: 't2', status: 'assigned' },
  ];
  const requestPaths: string[] = [];
  const storedResponses = new Map<string, string>();
  const userIdsByToken = new Map<string, string>();
  const disabledUserIds = new Set<string>();
  const faults: { fault: Fault; pathPrefix: string }[] = [];
  const releaseSignals = new Map<string, Promise<void>>();
  const invoice = { id: 'i1', amount: INVOICE_AMOUNT, paidTotal: 0 };
  let signInCount = 0;

  const toUser = (id: string) => ({ id, displayName: id, role: ROLES_BY_USER_ID[id] });
  const sumAmounts = () => writes.reduce((sum, { body }) => sum + Number(body.amount ?? 0), 0);

  function handleRead(url: URL, userId: string): Response {
    switch (url.pathname) {
      case '/auth/session':
        return respond({ user: toUser(userId) });
      case '/settings':
        return respond({ companyName: 'Sambung Net' });
      case '/attendance/today':
        return respond(buildToday());
      case '/tickets/active':
        return respond({ items: tickets.filter(ticket => ticket.status !== 'cancelled') });
      case '/collection/accounts':
        return respond({ items: [{ id: 's1', invoices: [invoice] }], nextCursor: null });
      case '/collection/summary':
        return respond({ cashBalance: sumAmounts() });
      case '/notifications': {
        const afterId = url.searchParams.get('afterId') ?? '';
        const items = notifications.filter(({ id }) => id > afterId).reverse();
        const limit = Number(url.searchParams.get('limit'));
        return respond({ items: items.slice(0, limit), unreadCount: notifications.length });
      }
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  function applyWrite(path: string, body: RecordedWrite['body']): Response {
    if (path === '/uploads') return respond({ url: `/uploads/${writes.length}.jpg` });
    if (path === '/unapplied-payments') return respond({ unappliedPayment: { id: 'u1' } });
    if (path === '/payments') {
      const paidTotal = invoice.paidTotal + Number(body.amount);
      if (paidTotal > invoice.amount) return createErrorResponse(422, 'amount_exceeds_balance');
      invoice.paidTotal = paidTotal;
      return respond({ id: 'p1', invoiceId: invoice.id, receiptNo: '2027-01-00001' });
    }
    const ticket = tickets.find(({ id }) => path.startsWith(`/tickets/${id}/`));
    if (!ticket) return createErrorResponse(404, 'not_found');
    if (ticket.status === 'cancelled') return createErrorResponse(409, 'ticket_cancelled');
    if (typeof body.status === 'string') ticket.status = body.status;
    return respond(ticket);
  }

  async function handleWrite(write: RecordedWrite): Promise<Response> {
    const scopedKey = `${write.userId} ${write.key}`;
    const storedResponse = storedResponses.get(scopedKey);
    if (storedResponse) {
      const firstWrite = writes.find(({ key }) => key === write.key);
      const isRepeat = JSON.stringify(firstWrite) === JSON.stringify(write);
      return isRepeat
        ? respond(JSON.parse(storedResponse))
        : createErrorResponse(409, 'idempotency_key_reused');
    }
    const response = applyWrite(write.path, write.body);
    if (!response.ok) return response;
    writes.push(write);
    storedResponses.set(scopedKey, await response.clone().text());
    return response;
  }

  async function handleRequest(url: URL, init: RequestInit): Promise<Response> {
    const headers = init.headers as Record<string, string>;
    const body = typeof init.body === 'string' ? JSON.parse(init.body) : {};
    if (url.pathname === '/auth/login') {
      const token = `token-${(signInCount += 1)}`;
      userIdsByToken.set(token, body.username);
      return respond({ token, user: toUser(body.username) });
    }
    const userId = userIdsByToken.get(headers.Authorization?.replace('Bearer ', '') ?? '');
    if (!userId) return createErrorResponse(401, 'session_expired');
    if (disabledUserIds.has(userId)) return createErrorResponse(403, 'account_disabled');
    if (init.method === 'GET') return handleRead(url, userId);
    return handleWrite({ userId, key: headers['Idempotency-Key'] ?? '', path: url.pathname, body });
  }

  return {
    writes,
    notifications,
    invoice,
    requestPaths,
    async fetch(address: string, init: RequestInit): Promise<Response> {
      const url = new URL(address);
      requestPaths.push(url.pathname);
      const isQueuedWrite = init.method !== 'GET' && !url.pathname.startsWith('/auth/');
      const isAffected = isQueuedWrite && url.pathname.startsWith(faults[0]?.pathPrefix ?? '');
      const fault = isAffected ? faults.shift()?.fault : undefined;
      if (fault && fault !== 'lostResponse') return FAULT_RESPONSES[fault]();
      const releaseSignal = releaseSignals.get(url.pathname);
      releaseSignals.delete(url.pathname);
      const response = await handleRequest(url, init);
      if (releaseSignal) await Promise.race([releaseSignal, rejectOnAbort(init.signal)]);
      return fault ? FAULT_RESPONSES.lostRequest() : response;
    },
    /** Applies `fault` to the next queued write whose path starts with `pathPrefix`. */
    injectFault: (fault: Fault, pathPrefix = '/') => void faults.push({ fault, pathPrefix }),
    clearFaults: () => void faults.splice(0),
    /** Processes the next request for `path` at once, but responds only when the result is called. */
    delayNextResponse(path: string): () => void {
      let release = () => {};
      releaseSignals.set(path, new Promise(resolve => (release = resolve)));
      return release;
    },
    expireSessions: () => userIdsByToken.clear(),
    disableUser: (userId: string) => void disabledUserIds.add(userId),
    setTicketStatus(ticketId: string, status: string): void {
      tickets.filter(({ id }) => id === ticketId).forEach(ticket => (ticket.status = status));
    },
  };
}

export type FakeQueueServer = ReturnType<typeof createFakeQueueServer>;
