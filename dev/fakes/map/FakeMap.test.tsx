import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { FakeMap } from './FakeMap';

const CENTER = { lat: -6.9, lng: 107.7 };

it('renders a marker as a labelled button', () => {
  const onPress = jest.fn();
  const marker = {
    id: '1',
    coordinates: CENTER,
    accessibilityLabel: 'Agus',
    view: <View />,
    onPress,
  };
  render(<FakeMap focus={[CENTER]} markers={[marker]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Agus' }));

  expect(onPress).toHaveBeenCalled();
});

it('moves the centre north-west when dragged down and right', () => {
  const onCenterChange = jest.fn();
  render(<FakeMap focus={[CENTER]} onCenterChange={onCenterChange} />);
  const map = screen.getByTestId('map');

  fireEvent(map, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(map, 'responderRelease', { nativeEvent: { pageX: 60, pageY: 60 } });

  expect(onCenterChange).toHaveBeenCalledWith({
    lat: expect.closeTo(-6.899, 6),
    lng: expect.closeTo(107.699, 6),
  });
});
