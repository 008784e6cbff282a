import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoService } from '@/services/device/types';

const JPEG_QUALITY = 0.8;

export const photoService: PhotoService = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, errorCode, errorMessage } = await launchPicker({ mediaType: 'photo' });
    if (errorCode === 'permission') return { status: 'denied' };
    if (errorCode)
      throw new Error(`Picking from the ${source} failed: ${errorMessage ?? errorCode}`);
    const uri = assets?.[0]?.uri;
    return uri ? { status: 'picked', uri } : { status: 'cancelled' };
  },

  async resizePhoto(uri, maxSizePx) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxSizePx) {
      context.resize(width >= height ? { width: maxSizePx } : { height: maxSizePx });
    }
    const resized = await context.renderAsync();
    try {
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A decoded photo holds about 50 MB that garbage collection would free too late.
      [context, original, resized].forEach(sharedObject => sharedObject.release());
    }
  },
};
