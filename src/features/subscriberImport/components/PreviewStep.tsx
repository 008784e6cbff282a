import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SubscriberImportResult } from '@/services/api';
import { getErrorMessage } from '@/shared/format/errors';
import { formatInteger } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Text } from '@/shared/ui/Text';

import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';
import { SampleSection } from './SampleSection';
import { StepIndicator } from './StepIndicator';
import type { SubscriberImport } from '../hooks/useSubscriberImport';

interface PreviewStepProps {
  preview: SubscriberImportResult;
  importer: SubscriberImport;
  onBack: () => void;
}

export function PreviewStep({ preview, importer, onBack }: PreviewStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { isImporting, importError } = importer;
  const count = preview.createdCount + preview.updatedCount;
  const countValues = { count, value: formatInteger(count) };
  const isUpToDate = count === 0 && preview.unchangedCount > 0;

  usePreventRemove(true, ({ data: { action } }) => {
    if (isImporting) toast.showError(t('subscriberImport.progress.wait'));
    // Only the back button and gesture mean one step back.
    else if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });

  if (isImporting) {
    return (
      <Screen title={t('subscriberImport.title')}>
        <ScrollContent>
          <EmptyState
            icon="cloud-upload-outline"
            title={t('subscriberImport.progress.title', countValues)}
            message={t('subscriberImport.progress.message')}
          >
            <ImportProgress
              uploadedPercent={importer.uploadedPercent}
              serverStageLabel={t('subscriberImport.progress.savingRows')}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const footer =
    count > 0 ? (
      <>
        {importError ? <Banner tone="danger" message={getErrorMessage(importError)} /> : null}
        <Button label={t('subscriberImport.confirm', countValues)} onPress={importer.startImport} />
      </>
    ) : isUpToDate ? (
      <Button label={t('common.done')} onPress={() => navigation.popTo('Tabs')} />
    ) : (
      <Button label={t('subscriberImport.steps.columns')} onPress={onBack} />
    );

  return (
    <Screen
      title={t('subscriberImport.title')}
      toolbar={<StepIndicator step="preview" />}
      footer={footer}
    >
      <ScrollContent>
        {count === 0 && (
          <Banner
            tone={isUpToDate ? 'success' : 'warning'}
            icon={isUpToDate ? 'check-circle-outline' : undefined}
            message={t(`subscriberImport.report.${isUpToDate ? 'upToDate' : 'nothingValid'}`)}
          />
        )}
        <ImportReport result={preview} />
        <SampleSection rows={preview.previewRows} />
        {preview.ignoredColumns.length > 0 && (
          <Text variant="caption">
            {t('subscriberImport.report.ignoredColumns', {
              names: preview.ignoredColumns.join(', '),
            })}
          </Text>
        )}
        {preview.skippedRows.length > 0 && (
          <Text variant="caption" numberOfLines={4}>
            {t('subscriberImport.report.skippedRows', { numbers: preview.skippedRows.join(', ') })}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}
