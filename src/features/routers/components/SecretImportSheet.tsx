import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SecretImportResponse } from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';
import { SegmentedField, SelectField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { requiredSelectionRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { joinDetails } from '@/shared/format/text';
import { useToast } from '@/shared/overlay/ToastProvider';
import { PlanPicker } from '@/shared/pickers/PlanPicker';
import { Column } from '@/shared/ui/Layout';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';

import { importSecrets } from '../secretImport';

const NAME_SOURCES = ['comment', 'username'] as const;
const schema = z.object({ planId: requiredSelectionRule, nameSource: z.enum(NAME_SOURCES) });

interface SecretImportSheetProps {
  routerId: string;
  pppUsernames: string[];
  onImported?: (totals: SecretImportResponse) => void;
  onClose: () => void;
}

export function SecretImportSheet({ routerId, onClose, ...props }: SecretImportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  // Fixed on opening: a retry must send the same batches under the same keys.
  const [pppUsernames] = useState(props.pppUsernames);
  const [processedCount, setProcessedCount] = useState(0);
  const count = pppUsernames.length;

  function showTotals({ importedCount, isolatedCount, skippedUsernames }: SecretImportResponse) {
    const summary = joinDetails(
      t('routers.import.imported', { count: importedCount }),
      isolatedCount > 0 && t('routers.import.isolated', { count: isolatedCount }),
    );
    if (skippedUsernames.length === 0) return toast.showSuccess(summary);
    const skipped = t('routers.import.skipped', { count: skippedUsernames.length });
    toast.showError(`${summary}. ${skipped}`);
  }

  const form = useAppForm({
    schema,
    defaultValues: { planId: null, nameSource: 'comment' },
    async onSubmit(values, { idempotencyKey }) {
      const request = { ...values, routerId, pppUsernames, idempotencyKey };
      const totals = await dispatch(importSecrets({ ...request, onProgress: setProcessedCount }));
      showTotals(totals);
      onClose();
      props.onImported?.(totals);
    },
  });
  const progress = t('routers.import.progress', { processedCount, total: count });

  return (
    <FormSheet
      title={t('routers.import.count', { count })}
      form={form}
      submitLabel={t('routers.import.submit')}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('routers.import.explanation')}</Text>
      <SelectField
        control={form.control}
        name="planId"
        label={t('routers.import.plan')}
        Picker={PlanPicker}
      />
      <SegmentedField
        control={form.control}
        name="nameSource"
        label={t('routers.import.nameSource')}
        hint={t('routers.import.nameSourceHint')}
        options={NAME_SOURCES.map(value => ({
          value,
          label: t(`routers.import.nameSources.${value}`),
        }))}
      />
      {processedCount > 0 && (
        <Column gap="sm">
          <ProgressBar fraction={processedCount / count} label={progress} />
          <Text variant="caption">{progress}</Text>
        </Column>
      )}
    </FormSheet>
  );
}
