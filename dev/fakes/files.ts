import type { FileStorage } from '@/services/device/types';

export interface FakeFileStorage extends FileStorage {
  getDurableFileNames(): string[];
  getContent(uri: string): Uint8Array | undefined;
  /** Deletes every temporary file, as the system does when storage is low. */
  purgeTemporaryFiles(): void;
  /** Rejects the next `saveDurableFile`. */
  failNextWrite(): void;
}

const DURABLE_DIRECTORY = 'file:///documents/';
const TEMPORARY_DIRECTORY = 'file:///cache/';

export function createFakeFileStorage(): FakeFileStorage {
  const contents = new Map<string, Uint8Array>();
  let shouldFailNextWrite = false;
  const listUris = (directory: string) =>
    [...contents.keys()].filter(uri => uri.startsWith(directory));

  return {
    async saveDurableFile(uri, fileName) {
      const content = contents.get(uri);
      if (!content) throw new Error(`No file exists at ${uri}`);
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new Error(`Injected write failure for file ${fileName}`);
      }
      contents.set(DURABLE_DIRECTORY + fileName, content);
    },
    getDurableUri: fileName => DURABLE_DIRECTORY + fileName,
    deleteDurableFile: async fileName => void contents.delete(DURABLE_DIRECTORY + fileName),
    async getFormPart(uri) {
      const content = contents.get(uri);
      return content ? new Blob([content.slice()]) : null;
    },
    async writeTemporaryFile(fileName, content) {
      contents.set(TEMPORARY_DIRECTORY + fileName, content);
      return TEMPORARY_DIRECTORY + fileName;
    },
    getDurableFileNames: () =>
      listUris(DURABLE_DIRECTORY).map(uri => uri.slice(DURABLE_DIRECTORY.length)),
    getContent: uri => contents.get(uri),
    purgeTemporaryFiles: () => listUris(TEMPORARY_DIRECTORY).forEach(uri => contents.delete(uri)),
    failNextWrite() {
      shouldFailNextWrite = true;
    },
  };
}
