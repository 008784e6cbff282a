import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n';

import { IosDatePicker } from './IosDatePicker';

const MINIMUM_DATE = new Date(2026, 2, 10);
const MAXIMUM_DATE = new Date(2026, 2, 20);

it.each([
  ['before minimumDate', new Date(2026, 2, 1), MINIMUM_DATE],
  ['within the range', new Date(2026, 2, 15), new Date(2026, 2, 15)],
  ['after maximumDate', new Date(2026, 2, 30), MAXIMUM_DATE],
])('selects the date that it shows for a value %s', (_name, value, expectedDate) => {
  const onSelect = jest.fn();
  render(
    <IosDatePicker
      mode="date"
      value={value}
      minimumDate={MINIMUM_DATE}
      maximumDate={MAXIMUM_DATE}
      onSelect={onSelect}
      onCancel={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith(expectedDate);
});
