import { expect, logins, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { submitPlan, submitStaffAccount } from '../support/setup';

const USERNAME = 'agus';
const RESOLUTION_NOTE = 'Replaced the drop cable';

/** Returns the password that the app shows once. */
async function issueTechnicianAccount(phone: Phone): Promise<string> {
  await phone.openFromMore('Staff');
  await phone.tap('Add');
  const account = { name: 'Agus Pratama', username: USERNAME, role: 'Technician' } as const;
  const password = await submitStaffAccount(phone, account);
  await phone.tap('Back');
  return password;
}

async function addPlan(phone: Phone) {
  await phone.openFromMore('Plans');
  await phone.tap('Add');
  await submitPlan(phone);
  await phone.tap('Back');
}

/** Ends on the subscriber's detail screen. */
async function addSubscriber(phone: Phone) {
  await phone.openTab('Subscribers');
  await phone.tap('Add');
  await phone.fill('Name', 'Siti Rahayu');
  await phone.select('Plan', /Home 20/);
  await phone.fill('Address', 'Jl. Melati No. 12');
  await phone.tap('Save');
}

/** Starts on a subscriber's detail screen, and ends on the ticket's. */
async function createAssignedTicket(phone: Phone) {
  await phone.tap('Create ticket');
  await phone.fill('Description', 'No internet, red LOS light');
  await phone.select('Technician', /Agus Pratama/);
  await phone.expectAccessible();
  await phone.tap('Create ticket');
}

test('on a new server, a ticket goes from the office to a technician and is closed', async ({
  openPhone,
}) => {
  const administrator = await openPhone();
  await administrator.signIn(logins.admin);
  const password = await issueTechnicianAccount(administrator);
  await addPlan(administrator);
  await addSubscriber(administrator);
  await createAssignedTicket(administrator);
  await administrator.expectText('Not seen yet');

  const technician = await openPhone();
  await technician.signIn(USERNAME, password);
  await technician.openTab('Today');
  await technician.tap(/No internet, red LOS light.*Jl\. Melati No\. 12/);
  await expect(administrator.getText('Not seen yet')).toHaveCount(0);
  await technician.tap('Next: On the way');
  await technician.tap('Next: In progress');
  await technician.tap('Next: Resolved');
  await technician.fill('Resolution note', RESOLUTION_NOTE);
  await technician.tap('Mark as resolved');

  await administrator.expectText(RESOLUTION_NOTE);
  await administrator.expectAccessible();
  await administrator.tap('Close ticket');
  await administrator.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close ticket' })
    .click();
  await technician.expectText('Closed');
});
