import { fireEvent, render, screen } from '@testing-library/react-native';

import { FakeDatePicker } from './FakeDatePicker';

const VALUE = new Date(2026, 0, 31, 8, 30);

function renderPicker(props) {
  const onSelect = jest.fn();
  render(<FakeDatePicker value={VALUE} onSelect={onSelect} onCancel={jest.fn()} {...props} />);
  return onSelect;
}

it.each([
  ['date', '2026-02-03', new Date(2026, 1, 3, 8, 30)],
  ['time', '17:05', new Date(2026, 0, 31, 17, 5)],
])('changes only the %s of the value', (mode, text, expected) => {
  const onSelect = renderPicker({ mode });

  fireEvent.changeText(screen.getByLabelText(`Picker ${mode}`), text);
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onSelect).toHaveBeenCalledWith(expected);
});

it('refuses a date after maximumDate', () => {
  renderPicker({ mode: 'date', maximumDate: VALUE });

  fireEvent.changeText(screen.getByLabelText('Picker date'), '2026-02-01');

  expect(screen.getByRole('button', { name: 'OK' })).toBeDisabled();
});
