import { dismissAction, retryAction, stopAction, submitAction } from '.';
import {
  createNote,
  createPayment,
  createStatusChange,
  createTicketPhoto,
  startTestRuntime,
  waitUntilIdle,
} from '../../../test/sync/testRuntime';

beforeEach(() => jest.useFakeTimers());

describe('a ticket cancelled while offline', () => {
  async function replayOnCancelledTicket(actions) {
    const app = await startTestRuntime();
    await app.setOnline(false);
    for (const action of actions) await app.enqueue(action);
    app.server.setTicketStatus('t1', 'cancelled');
    await app.setOnline(true);
    return app;
  }

  it('keeps the content and the reason in "Not sent", also after a restart', async () => {
    const app = await replayOnCancelledTicket([createNote('Replaced the ONT')]);

    await app.restart();

    expect(app.getRejectedActions()).toMatchObject([
      { errorCode: 'ticket_cancelled', payload: { text: 'Replaced the ONT' } },
    ]);
  });

  it("does not hold back another ticket's actions", async () => {
    const app = await replayOnCancelledTicket([
      createStatusChange('on_the_way'),
      createStatusChange('on_the_way', 't2'),
    ]);

    expect(app.server.writes).toMatchObject([{ path: '/tickets/t2/status' }]);
  });

  it('does not send the statuses that followed the refused one', async () => {
    const app = await replayOnCancelledTicket([
      createStatusChange('on_the_way'),
      createStatusChange('in_progress'),
    ]);

    expect(app.getRejectedActions().map(action => action.errorCode)).toEqual([
      'ticket_cancelled',
      'earlier_action_not_sent',
    ]);
  });

  it('keeps a refused photo until it is dismissed', async () => {
    const app = await startTestRuntime();
    app.server.setTicketStatus('t1', 'cancelled');
    const id = await app.enqueue(createTicketPhoto(await app.createPhoto()));
    expect(app.device.files.getDurableFileNames()).toHaveLength(1);

    await app.store.dispatch(dismissAction(id));

    expect(app.device.files.getDurableFileNames()).toEqual([]);
  });
});

describe('retrying', () => {
  async function stopTwoStatuses() {
    const app = await startTestRuntime();
    await app.setOnline(false);
    const firstId = await app.enqueue(createStatusChange('on_the_way'));
    const secondId = await app.enqueue(createStatusChange('in_progress'));
    await app.store.dispatch(stopAction(firstId));
    await app.setOnline(true);
    return { app, firstId, secondId };
  }

  it("sends a ticket's statuses in their order, whichever is retried", async () => {
    const { app, secondId } = await stopTwoStatuses();

    await app.store.dispatch(retryAction(secondId));
    await waitUntilIdle();

    expect(app.server.writes.map(write => write.body.status)).toEqual([
      'on_the_way',
      'in_progress',
    ]);
  });

  it('does not send an old status after a newer one', async () => {
    const { app, firstId } = await stopTwoStatuses();
    await app.enqueue(createStatusChange('resolved'));

    await app.store.dispatch(retryAction(firstId));
    await waitUntilIdle();

    expect(app.server.writes.map(write => write.body.status)).toEqual(['resolved']);
  });

  it('does not record a stopped action again whose response was lost', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostResponse');
    const id = await app.enqueue(createNote('note'));
    await app.store.dispatch(stopAction(id));

    await app.store.dispatch(retryAction(id));
    await waitUntilIdle();

    expect(app.server.writes).toHaveLength(1);
    expect(app.getRejectedActions()).toEqual([]);
  });
});

describe('a refused payment', () => {
  async function startWithPaidInvoice() {
    const app = await startTestRuntime('dewi');
    app.server.invoice.paidTotal = app.server.invoice.amount;
    return app;
  }

  it('is reported as an unapplied payment, with its proof', async () => {
    const app = await startWithPaidInvoice();

    const id = await app.enqueue(createPayment(150_000, await app.createPhoto()));

    expect(app.server.writes).toMatchObject([
      { path: '/uploads' },
      {
        path: '/unapplied-payments',
        body: { amount: 150_000, paymentKey: id, proofUrl: '/uploads/0.jpg' },
      },
    ]);
  });

  it('keeps its follow-up through a restart', async () => {
    const app = await startWithPaidInvoice();
    app.server.injectFault('lostRequest', '/unapplied-payments');
    await app.enqueue(createPayment(150_000));

    await app.restart();

    expect(app.server.writes).toMatchObject([{ path: '/unapplied-payments' }]);
  });

  it('cannot be retried as a payment', async () => {
    const app = await startWithPaidInvoice();
    const id = await app.enqueue(createPayment(150_000));
    app.server.invoice.paidTotal = 0;

    await app.store.dispatch(retryAction(id));
    await waitUntilIdle();

    expect(app.server.writes).toMatchObject([{ path: '/unapplied-payments' }]);
  });

  it('stores nothing when the form is waiting for the answer', async () => {
    const app = await startWithPaidInvoice();

    const result = app.store.dispatch(submitAction(createPayment(150_000))).catch(error => error);
    await waitUntilIdle();

    expect(await result).toMatchObject({ code: 'amount_exceeds_balance' });
    expect(app.store.getState().queue.stored?.actions).toEqual([]);
  });

  it('is reported as unapplied when the answer comes after the form has closed', async () => {
    const app = await startWithPaidInvoice();
    const releaseResponse = app.server.delayNextResponse('/payments');
    const result = app.store.dispatch(submitAction(createPayment(150_000)));
    await jest.advanceTimersByTimeAsync(6_000);
    await result;

    releaseResponse();
    await waitUntilIdle();

    expect(app.server.writes).toMatchObject([{ path: '/unapplied-payments' }]);
  });
});
