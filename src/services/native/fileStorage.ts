import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileStorage } from '@/services/device/types';

/** The document directory's absolute path changes when the app is updated. */
function getDurableFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const fileStorage: FileStorage = {
  saveDurableFile: async (uri, fileName) =>
    new File(uri).copy(getDurableFile(fileName), { overwrite: true }),
  getDurableUri: fileName => getDurableFile(fileName).uri,
  async deleteDurableFile(fileName) {
    const file = getDurableFile(fileName);
    if (file.exists) file.delete();
  },
  // Expo's fetch rejects React Native's `{uri, name, type}` form parts, and accepts a `File`.
  async getFormPart(uri) {
    const file = new File(uri);
    return file.exists ? file : null;
  },
  async writeTemporaryFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },
  async clearCache() {
    // The subdirectories belong to libraries that keep files open in them.
    for (const entry of Paths.cache.list()) {
      if (entry instanceof File) entry.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
