/** The administrator's set-up forms. Each function starts on the open form, and saves it. */
import type { Phone } from './phone';

export async function submitPlan(phone: Phone) {
  await phone.fill('Name', 'Home 20');
  await phone.fill('Speed (Mbps)', '20');
  await phone.fill('Monthly price', '200000');
  await phone.tap('Save');
}

/** Returns the password that the app shows once. */
export async function submitStaffAccount(
  phone: Phone,
  account: { name: string; username: string; role: 'Technician' | 'Collector' },
): Promise<string> {
  await phone.fill('Name', account.name);
  await phone.choose(account.role);
  await phone.fill('Username', account.username);
  await phone.tap('Create account');
  const passwordLabel = phone.page.getByRole('dialog').getByText('Password', { exact: true });
  const password = await passwordLabel.locator('+ *').innerText();
  await phone.tap('Done');
  return password;
}
