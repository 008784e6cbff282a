import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import type { PickedDocument } from '@/services/device/types';
import { useAction } from '@/shared/hooks/useAction';
import { useToast } from '@/shared/overlay/ToastProvider';

const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

/** The name is only for display: a phone may report any, so the server goes by the content. */
export function useSpreadsheetPicker() {
  const { t } = useTranslation();
  const { documents } = useDevice();
  const toast = useToast();
  const [file, setFile] = useState<PickedDocument & { id: string }>();
  const { run, isRunning } = useAction(async () => {
    const document = await documents.pickSpreadsheet();
    if (!document) return;
    if (document.sizeBytes > MAX_FILE_SIZE_BYTES) toast.showError(t('errors.import_too_large'));
    else setFile({ ...document, id: nanoid() });
  });
  return { file, pickFile: run, isPicking: isRunning };
}
