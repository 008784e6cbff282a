import path from 'node:path';

import type { Phone } from './phone';
import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment';

export const SAMPLE_FILE_PATH = path.join(ROOT_DIRECTORY, 'e2e', 'files', 'pelanggan.csv');

/** Its name has no extension, as Android's file providers may report it. */
export function buildCsvFile(content: string) {
  return { name: 'document', mimeType: 'text/csv', buffer: Buffer.from(content) };
}

/** Taps `buttonName`, and picks `file`, which is a path or a result of `buildCsvFile`. */
export async function pickFile(
  phone: Phone,
  buttonName: string,
  file: string | ReturnType<typeof buildCsvFile>,
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  await (await fileChooser).setFiles(file);
}
