import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it('labels the native switch, which ignores aria-label', () => {
  render(<SwitchRow label="Use TLS" value onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Use TLS');
});
