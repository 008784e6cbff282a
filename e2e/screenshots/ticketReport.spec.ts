import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('ticket report on a new server', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'ticketReport', /\/reports\/tickets/, () =>
    phone.openFromMore('Ticket report'),
  );
  await capture(phone, 'ticketReport-empty');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('ticket report', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Ticket report');
    await phone.tap('Previous month');
    await capture(phone, 'ticketReport-month');
    await phone.page.getByRole('img', { name: /^Bar chart/ }).click();
    await capture(phone, 'ticketReport-day');
    await phone.tap('See figures');
    await capture(phone, 'ticketReport-days');
    await phone.tap('Close');
    for (const section of ['ages', 'types', 'technicians']) {
      await scrollDown(phone);
      await capture(phone, `ticketReport-${section}`);
    }
  });
});
