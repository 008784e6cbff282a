import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import type { ImportField } from '@/services/api';
import { useAppSelector } from '@/services/store/hooks';
import { selectUploadedFraction } from '@/services/store/uploadProgressSlice';
import type { Selection } from '@/shared/form/rules';

import { assignField, type ColumnMapping } from '../columnMapping';
import {
  type ImportRequest,
  usePreviewSubscriberImportQuery,
  useRunSubscriberImportMutation,
} from '../importApi';

interface ImportOptions {
  /** Undefined leaves the choice to the server, as it does for `columnMapping`. */
  sheetName?: string;
  columnMapping?: ColumnMapping;
  defaultPlan?: Selection | null;
  defaultRouter?: Selection | null;
}

/** The options of one file's import, their dry run, and the import itself. */
export function useSubscriberImport(fileUri: string) {
  const [options, setOptions] = useState<ImportOptions>({});
  const [idempotencyKey, setIdempotencyKey] = useState(() => nanoid());
  const request: ImportRequest = {
    fileUri,
    idempotencyKey,
    fields: {
      sheetName: options.sheetName,
      columnMapping: options.columnMapping && JSON.stringify(options.columnMapping),
      defaultPlanId: options.defaultPlan?.id,
      defaultRouterId: options.defaultRouter?.id,
    },
  };
  // Each dry run uploads the file again, so only a changed option or Retry starts one.
  const previewQuery = usePreviewSubscriberImportQuery(request, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const [runImport, importMutation] = useRunSubscriberImportMutation();
  const uploadedFraction = useAppSelector(state => selectUploadedFraction(state, idempotencyKey));

  // While a dry run loads, the previous one stays on screen, unless it is of another sheet.
  const lastPreview = previewQuery.data;
  const sheetName = options.sheetName ?? lastPreview?.sheetName;
  const preview = lastPreview?.sheetName === sheetName ? lastPreview : undefined;
  const columnMapping = options.columnMapping ?? preview?.columns.map(({ field }) => field) ?? [];

  function updateOptions(changes: ImportOptions) {
    setOptions({ ...options, ...changes });
    setIdempotencyKey(nanoid());
    importMutation.reset();
  }

  return {
    options,
    updateOptions,
    sheetName,
    sheetNames: lastPreview?.sheetNames ?? [],
    selectSheet: (name: string) => updateOptions({ sheetName: name, columnMapping: undefined }),
    columnMapping,
    mapColumn: (columnIndex: number, field: ImportField | null) =>
      updateOptions({ columnMapping: assignField(columnMapping, columnIndex, field) }),
    preview,
    previewError: previewQuery.isFetching ? undefined : previewQuery.error,
    isPreviewLoading: previewQuery.isFetching,
    retryPreview: previewQuery.refetch,
    /** Of the running dry run or import. It is 100 only once every byte has been sent. */
    uploadedPercent: Math.floor(uploadedFraction * 100),
    startImport: () => void runImport(request),
    isImporting: importMutation.isLoading,
    importError: importMutation.error,
    result: importMutation.data,
  };
}

export type SubscriberImport = ReturnType<typeof useSubscriberImport>;
