import { useTranslation } from 'react-i18next';

import type { RouterResponse } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';

interface CreateTicketButtonProps {
  router: RouterResponse;
  variant: 'primary' | 'secondary';
}

export function CreateTicketButton({ router: { id, name }, variant }: CreateTicketButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant={variant}
      icon="plus"
      label={t('routers.createTicket')}
      onPress={() => navigation.navigate('TicketForm', { router: { id, name } })}
    />
  );
}
