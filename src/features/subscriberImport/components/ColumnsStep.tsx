import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SubscriberImportResult } from '@/services/api';
import { PickerInput } from '@/shared/form/fields';
import { getErrorMessage } from '@/shared/format/errors';
import { formatInteger } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { PlanPicker } from '@/shared/pickers/PlanPicker';
import { RouterPicker } from '@/shared/pickers/RouterPicker';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Chips } from '@/shared/ui/Chips';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Summary } from '@/shared/ui/ListRow';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';

import { ColumnList } from './ColumnList';
import { ColumnsFooter } from './ColumnsFooter';
import { ImportProgress } from './ImportProgress';
import { StepIndicator } from './StepIndicator';
import { isFileRefusal } from '../fileRefusal';
import type { SubscriberImport } from '../hooks/useSubscriberImport';

interface ColumnsStepProps {
  fileName: string;
  importer: SubscriberImport;
  onPickFile: () => void;
  onContinue: () => void;
}

function countRows(preview: SubscriberImportResult): number {
  return (
    preview.createdCount + preview.updatedCount + preview.unchangedCount + preview.rejectedCount
  );
}

export function ColumnsStep({ fileName, importer, onPickFile, onContinue }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { preview, previewError, sheetNames } = importer;
  const rowCount = preview && countRows(preview);
  const navigation = useAppNavigation();
  const confirm = useConfirm();

  usePreventRemove(importer.options.columnMapping !== undefined, ({ data }) =>
    confirm({
      icon: 'pencil-off-outline',
      tone: 'warning',
      title: t('common.discard.title'),
      message: t('subscriberImport.columns.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  return (
    <Screen
      title={t('subscriberImport.title')}
      toolbar={<StepIndicator step="columns" />}
      footer={<ColumnsFooter importer={importer} onPickFile={onPickFile} onContinue={onContinue} />}
    >
      <ScrollContent>
        <Card>
          <Summary
            icon="file-table-outline"
            tone={preview ? 'success' : 'neutral'}
            title={fileName}
            subtitle={
              rowCount === undefined
                ? undefined
                : t('subscriberImport.rowCount', {
                    count: rowCount,
                    value: formatInteger(rowCount),
                  })
            }
            trailing={
              <Button
                variant="link"
                label={t('subscriberImport.file.change')}
                onPress={onPickFile}
              />
            }
          />
        </Card>
        {sheetNames.length > 1 && (
          <Section title={t('subscriberImport.columns.sheet')}>
            <Chips
              accessibilityLabel={t('subscriberImport.columns.sheet')}
              options={sheetNames.map(name => ({ value: name, label: name }))}
              value={importer.sheetName ?? ''}
              onChange={importer.selectSheet}
            />
          </Section>
        )}
        {preview ? (
          <>
            <ColumnList
              columns={preview.columns}
              mapping={importer.columnMapping}
              onMapColumn={importer.mapColumn}
            />
            <DefaultsSection importer={importer} />
          </>
        ) : previewError ? (
          <PreviewFailure error={previewError} />
        ) : (
          <ImportProgress
            uploadedPercent={importer.uploadedPercent}
            serverStageLabel={t('subscriberImport.progress.checkingRows')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function PreviewFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isRefusal = isFileRefusal(error);
  return (
    <EmptyState
      icon={isRefusal ? 'file-alert-outline' : 'cloud-off-outline'}
      tone={isRefusal ? 'danger' : 'warning'}
      title={t(`subscriberImport.file.${isRefusal ? 'errorTitle' : 'uploadErrorTitle'}`)}
      message={getErrorMessage(error)}
    />
  );
}

function DefaultsSection({ importer: { options, updateOptions } }: { importer: SubscriberImport }) {
  const { t } = useTranslation();
  return (
    <Section title={t('subscriberImport.defaults.title')} caption={t('subscribers.form.optional')}>
      <PickerInput
        isClearable
        Picker={PlanPicker}
        label={t('subscriberImport.defaults.plan')}
        hint={t('subscriberImport.defaults.planHint')}
        value={options.defaultPlan ?? null}
        onChange={defaultPlan => updateOptions({ defaultPlan })}
      />
      <PickerInput
        isClearable
        Picker={RouterPicker}
        label={t('subscriberImport.defaults.router')}
        hint={t('subscriberImport.defaults.routerHint')}
        value={options.defaultRouter ?? null}
        onChange={defaultRouter => updateOptions({ defaultRouter })}
      />
    </Section>
  );
}
