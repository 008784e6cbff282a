import { useTranslation } from 'react-i18next';

import type { RouterMismatch } from '@/services/api';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

import { describeMismatch, getMismatchProblem } from '../describeMismatch';

interface MismatchCardProps {
  mismatch: RouterMismatch;
  /** A new comparison is running. It may no longer list this mismatch, so no fix is offered. */
  isOutdated: boolean;
  onPress: () => void;
}

export function MismatchCard({ mismatch, isOutdated, onPress }: MismatchCardProps) {
  const { t } = useTranslation();
  const { subtitle, ...summary } = describeMismatch(mismatch);
  return (
    <Card isOutdated={isOutdated} onPress={onPress}>
      <Summary
        {...summary}
        subtitle={
          <>
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
            <Text variant="label" tone={summary.tone}>
              {getMismatchProblem(mismatch)}
            </Text>
          </>
        }
        trailing={
          <Text variant="action" color={isOutdated ? 'secondaryText' : 'link'}>
            {t('routers.mismatches.fix')}
          </Text>
        }
      />
    </Card>
  );
}
