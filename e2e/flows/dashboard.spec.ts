import { expect, logins, test } from '../support/fixtures';

test('a finished set-up step is marked as done', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.tap(/^Name your company/);
  await phone.fill('Company name', 'Sukamaju Net');

  await phone.tap('Save');

  await phone.expectText('1 of 5');
  await phone.expectAccessible();
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('a ticket count opens a list with that many rows', async ({ phone, adminApi }) => {
    const { ticketCounts } = await adminApi('GET', '/dashboard');
    await phone.signIn(logins.admin);
    await phone.expectAccessible();

    await phone.tap(`${ticketCounts.onTheWay} On the way`);

    await expect(phone.getButton(/#\d+.*On the way/)).toHaveCount(ticketCounts.onTheWay);
  });

  test('a small phone shows the first alert without scrolling', async ({ phone }) => {
    await phone.page.setViewportSize({ width: 360, height: 640 });

    await phone.signIn(logins.admin);

    await expect(phone.getText(/ · \d+ subscribers$/)).toBeInViewport({ ratio: 1 });
  });

  test('the count of offline routers opens only those', async ({ phone }) => {
    await phone.signIn(logins.admin);

    await phone.tap('1 Router offline');

    await phone.expectText('Cibiru tower');
    await expect(phone.getText('Online')).toHaveCount(0);
  });
});
