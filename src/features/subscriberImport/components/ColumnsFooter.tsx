import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportErrorCode, SubscriberImportResult } from '@/services/api';
import { getErrorMessage } from '@/shared/format/errors';
import { PlanPicker } from '@/shared/pickers/PlanPicker';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';

import { isFileRefusal } from '../fileRefusal';
import type { SubscriberImport } from '../hooks/useSubscriberImport';

interface ColumnsFooterProps {
  importer: SubscriberImport;
  onPickFile: () => void;
  onContinue: () => void;
}

function countErrors(preview: SubscriberImportResult | undefined, code: ImportErrorCode): number {
  return preview?.errors.filter(error => error.code === code).length ?? 0;
}

/** The next step, below whatever stands in its way. */
export function ColumnsFooter({ importer, onPickFile, onContinue }: ColumnsFooterProps) {
  const { t } = useTranslation();
  const [isPlanPickerOpen, setIsPlanPickerOpen] = useState(false);
  const { preview, previewError, isPreviewLoading, uploadedPercent } = importer;
  const isNameUnmapped = countErrors(preview, 'missing_name_column') > 0;
  const missingPlanCount = countErrors(preview, 'missing_plan');

  function getButtonLabel(): string {
    if (!isPreviewLoading) return t('subscriberImport.continue');
    if (uploadedPercent === 100) return t('subscriberImport.checking');
    return t('subscriberImport.progress.uploadingPercent', { percent: uploadedPercent });
  }

  if (previewError) {
    return (
      <>
        {preview && <Banner tone="danger" message={getErrorMessage(previewError)} />}
        {isFileRefusal(previewError) ? (
          <Button label={t('subscriberImport.file.chooseAnother')} onPress={onPickFile} />
        ) : (
          <Button icon="refresh" label={t('common.retry')} onPress={importer.retryPreview} />
        )}
      </>
    );
  }

  return (
    <>
      {isNameUnmapped && (
        <Banner tone="warning" message={t('subscriberImport.rowErrors.missing_name_column')} />
      )}
      {missingPlanCount > 0 && (
        <Banner
          tone="warning"
          message={t('subscriberImport.defaults.missingPlan', { count: missingPlanCount })}
          action={{
            label: t('subscriberImport.defaults.choosePlan'),
            onPress: () => setIsPlanPickerOpen(true),
          }}
        />
      )}
      <Button
        label={getButtonLabel()}
        isLoading={isPreviewLoading}
        disabled={isNameUnmapped}
        onPress={onContinue}
      />
      {isPlanPickerOpen && (
        <PlanPicker
          title={t('subscriberImport.defaults.plan')}
          onSelect={({ id, name }) => importer.updateOptions({ defaultPlan: { id, name } })}
          onClose={() => setIsPlanPickerOpen(false)}
        />
      )}
    </>
  );
}
