import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/services/device/types';

// Android file providers report a CSV file under any of the last four types.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    const result = await getDocumentAsync({ type: SPREADSHEET_TYPES, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size };
  },
};
