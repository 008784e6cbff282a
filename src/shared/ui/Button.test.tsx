import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('tells the native view when it is no longer disabled', () => {
  render(<Button label="Import" disabled onPress={jest.fn()} />);

  screen.rerender(<Button label="Import" disabled={false} onPress={jest.fn()} />);

  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});

it('gives the native view its name while it is busy', () => {
  render(<Button label="Save" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { busy: true })).toHaveProp('accessibilityLabel', 'Save');
});
