import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import type { PhotoSource } from '@/services/device/types';
import { useAction } from '@/shared/hooks/useAction';
import { ActionSheet } from '@/shared/overlay/ActionMenu';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';

const MAX_PHOTO_SIZE_PX = 1600;
const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-multiple-outline' } as const;
const SOURCES: PhotoSource[] = ['camera', 'library'];

interface PhotoPicker {
  /** Asks for the camera or the library. */
  open: () => void;
  /** Opens `source` without asking. */
  pickFrom: (source: PhotoSource) => void;
  /** True until the photo is shrunk and `onPicked` has finished. */
  isPicking: boolean;
  /** Render this anywhere in the screen. */
  sheet: ReactNode;
}

/** `onPicked` receives a shrunk temporary file. Its failure is shown as a toast. */
export function usePhotoPicker(onPicked: (photoUri: string) => unknown): PhotoPicker {
  const { t } = useTranslation();
  const { photos, links } = useDevice();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);

  const picking = useAction(async (source: PhotoSource) => {
    const result = await photos.pickPhoto(source);
    if (result.status === 'picked') {
      await onPicked(await photos.resizePhoto(result.uri, MAX_PHOTO_SIZE_PX));
    } else if (result.status === 'denied') {
      confirm({
        icon: SOURCE_ICONS[source],
        tone: 'warning',
        title: t('sync.photos.deniedTitle'),
        message: t(`sync.photos.denied.${source}`),
        confirmLabel: t('common.openSettings'),
        cancelLabel: t('common.close'),
        onConfirm: () => links.openAppSettings(),
      });
    }
  });

  const actions = SOURCES.map(source => ({
    title: t(`sync.photos.sources.${source}`),
    icon: SOURCE_ICONS[source],
    onPress: () => void picking.run(source),
  }));
  return {
    open: () => setIsOpen(true),
    pickFrom: source => void picking.run(source),
    isPicking: picking.isRunning,
    sheet: isOpen && (
      <ActionSheet
        title={t('sync.photos.add')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
