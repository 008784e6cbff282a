import { useState } from 'react';

import type { PickedDocument } from '@/services/device/types';

import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { PreviewStep } from '../components/PreviewStep';
import { ResultStep } from '../components/ResultStep';
import { useSpreadsheetPicker } from '../hooks/useSpreadsheetPicker';
import { useSubscriberImport } from '../hooks/useSubscriberImport';

export function SubscriberImportScreen() {
  const { file, pickFile, isPicking } = useSpreadsheetPicker();
  if (!file) return <FileStep isPicking={isPicking} onPickFile={pickFile} />;
  return <FileImport key={file.id} file={file} onPickFile={pickFile} />;
}

interface FileImportProps {
  file: PickedDocument;
  onPickFile: () => void;
}

function FileImport({ file, onPickFile }: FileImportProps) {
  const importer = useSubscriberImport(file.uri);
  const [isMappingConfirmed, setIsMappingConfirmed] = useState(false);
  const { preview, result } = importer;

  if (result) return <ResultStep result={result} />;
  if (preview && isMappingConfirmed) {
    return (
      <PreviewStep
        preview={preview}
        importer={importer}
        onBack={() => setIsMappingConfirmed(false)}
      />
    );
  }
  return (
    <ColumnsStep
      fileName={file.name}
      importer={importer}
      onPickFile={onPickFile}
      onContinue={() => setIsMappingConfirmed(true)}
    />
  );
}
