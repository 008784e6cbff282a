import { useTranslation } from 'react-i18next';

import { Column } from '@/shared/ui/Layout';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

const STEPS = ['file', 'columns', 'preview'] as const;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const label = t('subscriberImport.step', {
    number: stepNumber,
    total: STEPS.length,
    name: t(`subscriberImport.steps.${step}`),
  });
  return (
    <Column gap="sm" style={{ paddingBottom: spacing.xs }}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <ProgressBar tone="brand" height={6} label={label} fraction={stepNumber / STEPS.length} />
    </Column>
  );
}
