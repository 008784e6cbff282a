import type { DocumentPicker, PhotoService } from '@/services/device/types';

import { CAMERA_PICTURE_SIZE, drawCameraPicture } from './drawCameraPicture';
import { addTemporaryFile, chooseFile, requireFile } from './files';

// Low, so that a report's photos fit in localStorage.
const JPEG_QUALITY = 0.5;

async function renderJpeg(
  size: { width: number; height: number },
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<string> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2d canvas context');
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return addTemporaryFile(new File([blob], 'photo.jpg', { type: blob.type }));
}

export function createBrowserPhotoSource(): PhotoService {
  let pictureCount = 0;
  return {
    async pickPhoto(source) {
      if (source === 'camera') {
        const uri = await renderJpeg(CAMERA_PICTURE_SIZE, context =>
          drawCameraPicture(context, pictureCount++),
        );
        return { status: 'picked', uri };
      }
      const file = await chooseFile('image/*');
      return file ? { status: 'picked', uri: addTemporaryFile(file) } : { status: 'cancelled' };
    },
    async resizePhoto(uri, maxSizePx) {
      const bitmap = await createImageBitmap(await requireFile(uri));
      const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      return renderJpeg({ width, height }, context =>
        context.drawImage(bitmap, 0, 0, width, height),
      );
    },
  };
}

export const browserDocumentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.xlsx');
    return file && { uri: addTemporaryFile(file), name: file.name, sizeBytes: file.size };
  },
};
