import { FILE_TRANSFER_TIMEOUT_MS } from '@/config';
import { sendAuthorizedRequest } from '@/services/api/authorizedRequest';
import { createTransportError } from '@/services/api/errors';
import { isCompleteZip } from '@/services/api/isCompleteZip';
import { useAppDispatch } from '@/services/store/hooks';
import type { AppThunk } from '@/services/store/types';

import { useAction } from './useAction';

const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface SpreadsheetExport {
  url: string;
  params?: object;
  /** Without the extension. */
  fileName: string;
}

function shareSpreadsheet({ url, params, fileName }: SpreadsheetExport): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const result = await sendAuthorizedRequest(
      { dispatch, getState, extra },
      {
        url,
        params: { ...params, language: getState().preferences.language },
        fileType: XLSX_MEDIA_TYPE,
        timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
      },
    );
    if (result.error) throw result.error;
    const content = result.data as Uint8Array;
    // On Android, Expo's fetch resolves with the bytes received so far when the connection drops.
    if (!isCompleteZip(content)) throw createTransportError('network_error');
    const { files, sharing } = extra.device;
    const uri = await files.writeTemporaryFile(`${fileName}.xlsx`, content);
    await sharing.shareFile(uri, XLSX_MEDIA_TYPE);
  };
}

/** Downloads an XLSX file in the user's language, and opens the share sheet with it. */
export function useSpreadsheetExport() {
  const dispatch = useAppDispatch();
  return useAction((request: SpreadsheetExport) => dispatch(shareSpreadsheet(request)));
}
