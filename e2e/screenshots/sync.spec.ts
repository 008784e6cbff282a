import { buildAccount, buildInvoice, buildPaymentPayload } from '../../test/billing/builders';
import { capture, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';
import { seedQueue } from '../support/queue';

const TICKET = { ticketId: 't1', ticketNumber: 1042, ticketTitle: 'Internet mati, LOS merah' };
const PAYMENT = buildPaymentPayload(
  1_200_000,
  buildAccount({ name: 'Raden Mas Bambang Sutrisno Hadiwijaya Kusumaningrat Prawiro' }),
  buildInvoice({ amount: 1_200_000 }),
);
const NOTE = {
  ...TICKET,
  text: 'Kabel dropcore putus di tiang 14. Sudah disambung, redaman -19 dBm.',
};

test.use({ demo: true });

test('the queue', async ({ phone }) => {
  await phone.signIn(logins.technician);
  await phone.openFromMore('Pending sync');
  await capture(phone, 'sync-queue-empty');

  await phone.setOffline(true);
  await seedQueue(phone, [
    {
      kind: 'ticketStatus',
      payload: { ...TICKET, status: 'in_progress' },
      fields: { attempts: 3, errorCode: 'timeout' },
    },
    { kind: 'ticketNote', payload: NOTE },
    { kind: 'ticketPhoto', payload: TICKET, hasPhoto: true },
  ]);
  await capture(phone, 'sync-banner-offline');
  await phone.openFromMore('Pending sync');
  await capture(phone, 'sync-queue-pending');
  await phone.tap('Photo');
  await capture(phone, 'sync-photo-viewer');

  const followUp = { id: 'f1', relation: 'followUp' };
  await seedQueue(phone, [
    {
      kind: 'ticketNote',
      payload: NOTE,
      fields: { status: 'rejected', errorCode: 'ticket_cancelled', replacedBy: null },
    },
    {
      kind: 'payment',
      payload: PAYMENT,
      fields: { status: 'rejected', errorCode: 'invoice_void', replacedBy: followUp },
    },
    {
      kind: 'unappliedPayment',
      payload: { ...PAYMENT, paymentKey: 'seeded-1', refusalCode: 'invoice_void' },
    },
  ]);
  await capture(phone, 'sync-banner-not-sent');
  await phone.openFromMore('Pending sync');
  await capture(phone, 'sync-queue-not-sent');
  await phone.tap('Discard');
  await capture(phone, 'sync-queue-discard');
  await phone.tap('Cancel');
  await scrollDown(phone);
  await capture(phone, 'sync-queue-not-sent-end');

  await seedQueue(phone, [
    {
      kind: 'payment',
      payload: PAYMENT,
      fields: { status: 'rejected', errorCode: 'stopped_by_user', replacedBy: null },
    },
  ]);
  await phone.openFromMore('Pending sync');
  await phone.tap('Discard');
  await capture(phone, 'sync-queue-discard-payment');

  await phone.page.evaluate(() => window.fakeDevice.storage.setItem('persist:queue', '{'));
  await phone.launch();
  await phone.openFromMore('Pending sync');
  await capture(phone, 'sync-queue-unreadable');
  await phone.tap('Start an empty list');
  await capture(phone, 'sync-queue-reset');
});
