import type { Sharing } from '@/services/device/types';

export type SharedItem =
  | { type: 'text'; text: string }
  | { type: 'file'; uri: string; mimeType: string }
  | { type: 'image'; fileName: string };

export interface FakeSharing extends Sharing {
  sharedItems: SharedItem[];
  failNextShare(): void;
}

export function createFakeSharing(onShareFile?: (uri: string) => void): FakeSharing {
  const sharedItems: SharedItem[] = [];
  let shouldFailNextShare = false;

  async function recordItem(item: SharedItem): Promise<void> {
    if (shouldFailNextShare) {
      shouldFailNextShare = false;
      throw new Error(`Injected share failure for item of type ${item.type}`);
    }
    sharedItems.push(item);
  }

  return {
    sharedItems,
    shareText: text => recordItem({ type: 'text', text }),
    async shareFile(uri, mimeType) {
      await recordItem({ type: 'file', uri, mimeType });
      onShareFile?.(uri);
    },
    shareViewAsImage: (_view, fileName) => recordItem({ type: 'image', fileName }),
    failNextShare() {
      shouldFailNextShare = true;
    },
  };
}
