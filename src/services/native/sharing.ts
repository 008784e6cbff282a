import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '@/services/device/types';

async function shareFile(uri: string, mimeType: string): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  shareFile,
  async shareViewAsImage(view, fileName) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    // Android shares only from the internal cache directory, which a capture file can be outside.
    const file = new File(Paths.cache, fileName.replace(/(\.png)?$/, '.png'));
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await shareFile(file.uri, 'image/png');
  },
};
