import { render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { DeviceContext } from '@/services/device/DeviceContext';
import { createAppStore } from '@/services/store/createAppStore';
import { serverUrlChanged } from '@/services/store/preferencesSlice';
import { ConfirmProvider } from '@/shared/overlay/ConfirmProvider';
import { PortalHost } from '@/shared/overlay/Portal';
import { ToastProvider } from '@/shared/overlay/ToastProvider';
import { Button } from '@/shared/ui/Button';

import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoSource } from './usePhotoSource';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { press } from '../../../test/renderApp';

async function renderWithProviders(element, device = createFakeDevice()) {
  await device.secureStore.setToken('secret');
  const store = await createAppStore(device);
  store.dispatch(serverUrlChanged('http://127.0.0.1:8000'));
  render(
    <Provider store={store}>
      <DeviceContext value={device}>
        <ToastProvider>
          <PortalHost>
            <ConfirmProvider>{element}</ConfirmProvider>
          </PortalHost>
        </ToastProvider>
      </DeviceContext>
    </Provider>,
  );
}

function PickerProbe({ onPicked }) {
  const picker = usePhotoPicker(onPicked);
  return (
    <>
      <Button label="Add" onPress={picker.open} />
      {picker.sheet}
    </>
  );
}

function SourceProbe({ uri, onSource }) {
  onSource(usePhotoSource(uri));
  return null;
}

async function takePhoto(device) {
  const onPicked = jest.fn();
  await renderWithProviders(<PickerProbe onPicked={onPicked} />, device);
  await press('Add');
  await press('Take a photo');
  return onPicked;
}

it('hands over the shrunk photo', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.photos, 'resizePhoto').mockResolvedValue('file:///cache/small.jpg');

  const onPicked = await takePhoto(device);

  await waitFor(() => expect(onPicked).toHaveBeenCalledWith('file:///cache/small.jpg'));
});

it('attaches nothing and offers the settings when the camera is denied', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.photos, 'pickPhoto').mockResolvedValue({ status: 'denied' });

  const onPicked = await takePhoto(device);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(onPicked).not.toHaveBeenCalled();
});

it.each([
  [
    '/uploads/a.jpg',
    { uri: 'http://127.0.0.1:8000/uploads/a.jpg', headers: { Authorization: 'Bearer secret' } },
  ],
  ['file:///documents/a.jpg', { uri: 'file:///documents/a.jpg' }],
])('sends the token only to the server, in a header: %s', async (uri, expectedSource) => {
  const onSource = jest.fn();

  await renderWithProviders(<SourceProbe uri={uri} onSource={onSource} />);

  await waitFor(() => expect(onSource.mock.calls.length).toBeGreaterThan(1));
  expect(onSource).toHaveBeenLastCalledWith(expectedSource);
});
