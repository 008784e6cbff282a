import { ImageManipulator } from 'expo-image-manipulator';
import { launchCamera } from 'react-native-image-picker';

import { photoService } from './photos';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'picked', uri: 'file:///a.jpg' }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('maps the picker response %j to %j', async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoService.pickPhoto('camera')).toEqual(expected);
});

it('rejects when the camera is unavailable', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(photoService.pickPhoto('camera')).rejects.toThrow('camera_unavailable');
});

it.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
])('limits the longer side of %j with the resize calls %j', async (size, expectedCalls) => {
  const image = { ...size, saveAsync: async () => ({ uri: 'file:///b.jpg' }), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  await photoService.resizePhoto('file:///a.jpg', 1600);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});
