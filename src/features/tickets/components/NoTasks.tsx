import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';

export function NoTasks() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="clipboard-check-outline"
      tone="success"
      title={t('tickets.tasks.emptyTitle')}
      message={t('tickets.tasks.emptyMessage')}
    />
  );
}
