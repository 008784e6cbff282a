import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';

export function NoFieldStaff() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="account-clock-outline"
      title={t('attendance.board.noStaffTitle')}
      message={t('attendance.board.noStaffMessage')}
    >
      <Button
        icon="plus"
        label={t('attendance.board.addStaff')}
        onPress={() => navigation.navigate('StaffForm')}
      />
    </EmptyState>
  );
}
