import type {
  DocumentPicker,
  FileStorage,
  PhotoResult,
  PhotoService,
  PhotoSource,
} from '@/services/device/types';

export interface FakePhotoService extends PhotoService {
  pickedSources: PhotoSource[];
  resizeRequests: { uri: string; maxSizePx: number }[];
  /** Overrides the result of the next `pickPhoto`, which otherwise returns a new photo. */
  setNextResult(result: PhotoResult): void;
}

const JPEG_MARKERS = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Stores each photo in `files`, as bytes that only mark it as a JPEG. */
export function createMemoryPhotoSource(files: FileStorage): PhotoService {
  let photoCount = 0;
  const writePhoto = () => files.writeTemporaryFile(`photo-${++photoCount}.jpg`, JPEG_MARKERS);
  return {
    pickPhoto: async () => ({ status: 'picked', uri: await writePhoto() }),
    resizePhoto: writePhoto,
  };
}

/** Adds controls and recordings to `delegate`. */
export function createFakePhotoService(delegate: PhotoService): FakePhotoService {
  const pickedSources: PhotoSource[] = [];
  const resizeRequests: FakePhotoService['resizeRequests'] = [];
  const nextResults: PhotoResult[] = [];
  return {
    pickedSources,
    resizeRequests,
    async pickPhoto(source) {
      pickedSources.push(source);
      return nextResults.shift() ?? delegate.pickPhoto(source);
    },
    resizePhoto(uri, maxSizePx) {
      resizeRequests.push({ uri, maxSizePx });
      return delegate.resizePhoto(uri, maxSizePx);
    },
    setNextResult: result => void nextResults.push(result),
  };
}

export interface FakeDocument {
  name: string;
  content?: string;
  /** Defaults to the size of `content`. */
  sizeBytes?: number;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the document that the next `pickSpreadsheet` returns. */
  setNextDocument(document: FakeDocument): void;
}

const CANCELLING_PICKER: DocumentPicker = { pickSpreadsheet: async () => null };

/** Uses `delegate` when no document has been set. */
export function createFakeDocumentPicker(
  files: FileStorage,
  delegate = CANCELLING_PICKER,
): FakeDocumentPicker {
  const nextDocuments: FakeDocument[] = [];
  return {
    async pickSpreadsheet() {
      const document = nextDocuments.shift();
      if (!document) return delegate.pickSpreadsheet();
      const content = new TextEncoder().encode(document.content);
      return {
        uri: await files.writeTemporaryFile(document.name, content),
        name: document.name,
        sizeBytes: document.sizeBytes ?? content.length,
      };
    },
    setNextDocument: document => void nextDocuments.push(document),
  };
}
