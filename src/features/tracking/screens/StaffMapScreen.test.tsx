import { screen } from '@testing-library/react-native';

import { buildStaffLocations } from '../../../../test/attendance/buildStaffLocations';
import { press, renderApp } from '../../../../test/renderApp';

it('selects one of two people who share a marker', async () => {
  const locations = buildStaffLocations(['Rina Wulandari', 'Yusuf Hakim']);
  await renderApp({ role: 'admin', handlers: { 'GET /staff-locations': locations } });
  await press('Staff map', 'tab');

  await press('Rina Wulandari: Live, Yusuf Hakim: Live');
  await press(/Yusuf Hakim/);

  expect(screen.getByText('Yusuf Hakim')).toBeVisible();
  expect(screen.queryByText('Rina Wulandari')).toBeNull();
});
