import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/ui/IconButton';
import { Spinner } from '@/shared/ui/Spinner';

interface RefreshButtonProps {
  isRefreshing: boolean;
  onPress: () => void;
}

export function RefreshButton({ isRefreshing, onPress }: RefreshButtonProps) {
  const { t } = useTranslation();
  if (isRefreshing) return <Spinner />;
  return <IconButton icon="refresh" label={t('routers.checkAgain')} onPress={onPress} />;
}
