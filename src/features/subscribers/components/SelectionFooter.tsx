import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { fieldLimits } from '@/services/api';
import { FormSheet } from '@/shared/form/FormSheet';
import { type Selection, textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { useConfirm } from '@/shared/overlay/ConfirmProvider';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import { AreaField } from './AreaField';
import type { SubscriberSelection } from '../hooks/useSubscriberSelection';

const areaSchema = z.object({
  area: textRule({ ...fieldLimits.SubscriberBulkUpdate.area, minLength: 1 }),
});

const REMOVALS = [
  { field: 'area', icon: 'map-marker-off-outline', changes: { area: '' } },
  { field: 'collector', icon: 'account-off-outline', changes: { collectorId: null } },
] as const;

interface SelectionFooterProps {
  selection: SubscriberSelection;
}

export function SelectionFooter({ selection }: SelectionFooterProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'area' | 'collector'>();
  const closeSheet = () => setOpenSheet(undefined);
  const count = selection.selectedCount;
  const buttonProps = { grow: true, compact: true, disabled: count === 0 };

  function confirmCollector({ id, name }: Selection) {
    confirm({
      icon: 'account-cash-outline',
      title: t('subscribers.selection.collectorTitle', { count, name }),
      message: t('subscribers.selection.collectorMessage'),
      confirmLabel: t('subscribers.selection.assign'),
      onConfirm: () => selection.updateSelected({ collectorId: id }),
    });
  }

  return (
    <Row>
      <Button
        {...buttonProps}
        variant="secondary"
        label={t('subscribers.selection.setArea')}
        onPress={() => setOpenSheet('area')}
      />
      <Button
        {...buttonProps}
        label={t('subscribers.selection.setCollector')}
        onPress={() => setOpenSheet('collector')}
      />
      {count > 0 && <RemovalMenu selection={selection} />}
      {openSheet === 'area' && <AreaSheet selection={selection} onClose={closeSheet} />}
      {openSheet === 'collector' && (
        <CollectorPicker
          title={t('subscribers.selection.setCollector')}
          onSelect={confirmCollector}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

function RemovalMenu({ selection }: SelectionFooterProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const count = selection.selectedCount;

  function confirmRemoval({ field, icon, changes }: (typeof REMOVALS)[number]) {
    confirm({
      icon,
      tone: 'warning',
      title: t(`subscribers.removal.${field}.title`, { count }),
      message: t(`subscribers.removal.${field}.message`),
      confirmLabel: t('subscribers.removal.confirm'),
      onConfirm: () => selection.updateSelected(changes),
    });
  }

  return (
    <ActionMenu
      title={t('subscribers.selection.count', { count })}
      actions={REMOVALS.map(removal => ({
        icon: removal.icon,
        tone: 'warning',
        title: t(`subscribers.removal.${removal.field}.action`),
        onPress: () => confirmRemoval(removal),
      }))}
    />
  );
}

function AreaSheet({ selection, onClose }: SelectionFooterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: areaSchema,
    defaultValues: { area: '' },
    onSubmit: selection.updateSelected,
  });
  return (
    <FormSheet
      title={t('subscribers.selection.areaTitle', { count: selection.selectedCount })}
      form={form}
      onClose={onClose}
    >
      <AreaField control={form.control} name="area" />
    </FormSheet>
  );
}
