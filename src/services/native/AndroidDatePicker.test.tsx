import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(onSelect = jest.fn()) {
  return (
    <AndroidDatePicker mode="date" value={new Date()} onSelect={onSelect} onCancel={jest.fn()} />
  );
}

beforeEach(() => jest.clearAllMocks());

it('does not reopen the dialog when the parent renders again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the selection to the latest onSelect', () => {
  const onSelect = jest.fn();
  const selection = new Date(2026, 2, 2);
  render(createPicker());
  screen.rerender(createPicker(onSelect));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selection);

  expect(onSelect).toHaveBeenCalledWith(selection);
});
