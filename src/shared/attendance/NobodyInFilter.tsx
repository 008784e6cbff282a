import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';

export function NobodyInFilter({ onClearFilter }: { onClearFilter: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="account-search-outline" title={t('attendance.board.nobodyInFilter')}>
      <Button
        variant="secondary"
        label={t('attendance.board.showEveryone')}
        onPress={onClearFilter}
      />
    </EmptyState>
  );
}
