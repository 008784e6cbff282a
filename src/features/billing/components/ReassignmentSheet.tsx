import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { type PickerProps, SegmentedField, SelectField, SwitchField } from '@/shared/form/fields';
import { FormSheet } from '@/shared/form/FormSheet';
import { optionalSelectionRule, requiredSelectionRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { SelectSheet } from '@/shared/overlay/SelectSheet';
import { CollectorPicker } from '@/shared/pickers/StaffPicker';
import { AreaPicker } from '@/shared/subscribers/AreaPicker';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Avatar } from '@/shared/ui/IconSquare';
import { ListGroup } from '@/shared/ui/ListRow';

import { useReassignment } from '../hooks/useReassignment';

const SOURCES = ['collector', 'area', 'unassigned'] as const;
// `when` runs the check although another field is invalid, so that both errors appear at once.
const choiceError = { error: () => i18n.t('common.fieldErrors.choose'), when: () => true };

const schema = z
  .object({
    source: z.enum(SOURCES),
    fromCollectorId: optionalSelectionRule,
    area: optionalSelectionRule,
    collectorId: requiredSelectionRule,
    assignSubscribers: z.boolean(),
  })
  .refine(values => values.source !== 'collector' || values.fromCollectorId, {
    path: ['fromCollectorId'],
    ...choiceError,
  })
  .refine(values => values.source !== 'area' || values.area, { path: ['area'], ...choiceError });

/** Also offers deactivated collectors, whose invoices are the usual reason for a reassignment. */
function FormerCollectorPicker(props: PickerProps) {
  const { t } = useTranslation();
  const query = usePagedQuery('listUsers', { role: 'collector' });
  const items = query.items?.map(user => ({ id: user.id, name: user.displayName }));
  return (
    <SelectSheet
      {...props}
      query={{ ...query, items }}
      describeItem={({ name }) => ({ leading: <Avatar name={name} />, title: name })}
      empty={<EmptyState icon="account-multiple-outline" title={t('common.pickers.noStaff')} />}
    />
  );
}

interface ReassignmentSheetProps {
  initialSource?: (typeof SOURCES)[number];
  onClose: () => void;
}

export function ReassignmentSheet({
  initialSource = 'collector',
  onClose,
}: ReassignmentSheetProps) {
  const { t } = useTranslation();
  const reassign = useReassignment();
  const form = useAppForm({
    schema,
    defaultValues: {
      source: initialSource,
      fromCollectorId: null,
      area: null,
      collectorId: null,
      assignSubscribers: true,
    },
    async onSubmit({ source, fromCollectorId, area, collectorId, assignSubscribers }) {
      const filters = {
        collector: { fromCollectorId },
        area: { area },
        unassigned: { unassignedOnly: true },
      };
      await reassign({ collectorId, assignSubscribers, ...filters[source] });
      onClose();
    },
  });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

  return (
    <FormSheet
      title={t('billing.reassign.bulk')}
      submitLabel={t('billing.reassign.submit')}
      form={form}
      onClose={onClose}
    >
      <SegmentedField
        control={control}
        name="source"
        label={t('billing.reassign.source')}
        hint={t('billing.reassign.hint')}
        options={SOURCES.map(value => ({ value, label: t(`billing.reassign.sources.${value}`) }))}
      />
      {source === 'collector' && (
        <SelectField
          control={control}
          name="fromCollectorId"
          label={t('billing.reassign.from')}
          Picker={FormerCollectorPicker}
        />
      )}
      {source === 'area' && (
        <SelectField
          control={control}
          name="area"
          label={t('billing.reassign.area')}
          Picker={AreaPicker}
        />
      )}
      <SelectField
        control={control}
        name="collectorId"
        label={t('billing.reassign.to')}
        Picker={CollectorPicker}
      />
      <ListGroup>
        <SwitchField
          control={control}
          name="assignSubscribers"
          label={t('billing.reassign.assignSubscribers')}
          hint={t('billing.reassign.assignSubscribersHint')}
        />
      </ListGroup>
    </FormSheet>
  );
}

/** Opens the sheet for the invoices that have no collector. */
export function AssignCollectorButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="account-switch-outline"
        label={t('billing.reassign.assign')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReassignmentSheet initialSource="unassigned" onClose={() => setIsOpen(false)} />}
    </>
  );
}
