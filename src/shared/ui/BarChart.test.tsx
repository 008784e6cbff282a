import { fireEvent, render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';

it('shows the title and value of a pressed group', () => {
  render(
    <BarChart
      accessibilityLabel="Tickets"
      series={[{ label: 'Opened', tone: 'brand' }]}
      groups={[{ title: '8 December', axisLabel: 'Tue', values: [7] }]}
    />,
  );

  fireEvent.press(screen.getByText('Tue', { includeHiddenElements: true }));

  expect(screen.getByRole('img')).toHaveTextContent(/8 December.*Opened7/);
});
