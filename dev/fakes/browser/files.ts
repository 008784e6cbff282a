import type { FileStorage } from '@/services/device/types';

const DURABLE_KEY_PREFIX = 'fakeDevice:file:';
const MISSING_FILE_URI = 'data:,';

const temporaryFiles = new Map<string, File>();

/** Returns an object URL for `file`, valid until the page reloads. */
export function addTemporaryFile(file: File): string {
  const uri = URL.createObjectURL(file);
  temporaryFiles.set(uri, file);
  return uri;
}

export async function readFile(uri: string): Promise<Blob | null> {
  if (uri === MISSING_FILE_URI) return null;
  if (uri.startsWith('data:')) return (await fetch(uri)).blob();
  return temporaryFiles.get(uri) ?? null;
}

export async function requireFile(uri: string): Promise<Blob> {
  const file = await readFile(uri);
  if (!file) throw new Error(`No file exists at ${uri}`);
  return file;
}

function encodeDataUrl(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Durable files are data URLs in `localStorage`, which holds about 5 MB. */
export const browserFileStorage: FileStorage = {
  async saveDurableFile(uri, fileName) {
    const dataUrl = await encodeDataUrl(await requireFile(uri));
    localStorage.setItem(DURABLE_KEY_PREFIX + fileName, dataUrl);
  },
  getDurableUri: fileName =>
    localStorage.getItem(DURABLE_KEY_PREFIX + fileName) ?? MISSING_FILE_URI,
  deleteDurableFile: async fileName => localStorage.removeItem(DURABLE_KEY_PREFIX + fileName),
  getFormPart: readFile,
  writeTemporaryFile: async (fileName, content) =>
    addTemporaryFile(new File([content.slice()], fileName)),
};

export function downloadFile(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = temporaryFiles.get(uri)?.name ?? '';
  link.click();
}

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}
