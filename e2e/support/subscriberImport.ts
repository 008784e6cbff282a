import path from 'node:path';

import type { Phone } from './phone';
import { ROOT_DIRECTORY } from '../../scripts/serverEnvironment';

const SAMPLE_FILE_PATH = path.join(ROOT_DIRECTORY, 'e2e', 'files', 'pelanggan.csv');

/** Taps `buttonName`, and picks a CSV file of `content`, or else the sample file. */
export async function pickSpreadsheet(phone: Phone, buttonName: string, content?: string) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  // Android's file providers may report a name without an extension.
  const file = content && { name: 'document', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file || SAMPLE_FILE_PATH);
}
