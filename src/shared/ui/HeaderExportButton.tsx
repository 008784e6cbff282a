import { useTranslation } from 'react-i18next';

import { type SpreadsheetExport, useSpreadsheetExport } from '@/shared/hooks/useSpreadsheetExport';

import { Button } from './Button';

export function HeaderExportButton(request: SpreadsheetExport) {
  const { t } = useTranslation();
  const { run, isRunning } = useSpreadsheetExport();
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      label={t('common.export')}
      accessibilityLabel={t('common.exportSpreadsheet')}
      isLoading={isRunning}
      onPress={() => run(request)}
    />
  );
}
