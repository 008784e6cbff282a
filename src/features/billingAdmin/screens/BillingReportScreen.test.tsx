import { waitFor } from '@testing-library/react-native';

import { addMonths, toPeriod } from '@/shared/format/dates';

import { press, renderApp } from '../../../../test/renderApp';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXPORT_ROUTE = 'GET /reports/billing/export';
const EMPTY_ZIP = 'PK\x05\x06'.padEnd(22, '\0');

it('exports the month that is on screen', async () => {
  const headers = { 'Content-Type': XLSX_MEDIA_TYPE };
  const { fakeApi, device } = await renderApp({
    role: 'admin',
    handlers: { [EXPORT_ROUTE]: () => new Response(EMPTY_ZIP, { headers }) },
  });
  await press('More', 'tab');
  await press(/^Billing report/);

  await press('Previous month');
  await press('Export to Excel');

  await waitFor(() => expect(device.sharing.sharedItems).toHaveLength(1));
  const [request] = fakeApi.listRequests(EXPORT_ROUTE);
  expect(request.query.get('month')).toBe(addMonths(toPeriod(), -1));
});
