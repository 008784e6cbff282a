import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isTransportError } from '@/services/api/errors';
import { getErrorMessage } from '@/shared/format/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isForbidden = hasErrorCode(error, 'forbidden');
  // A retry would get the same refusal.
  if (isForbidden || hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        compact={compact}
        icon={isForbidden ? 'lock-outline' : 'file-question-outline'}
        title={t('common.states.unavailableTitle')}
        message={getErrorMessage(error)}
      >
        {!compact && <GoBackButton />}
      </EmptyState>
    );
  }

  const isNetworkFailure = isTransportError(error);
  return (
    <EmptyState
      compact={compact}
      icon={isNetworkFailure ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isNetworkFailure ? 'warning' : 'danger'}
      title={t('common.states.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Renders nothing in a tab, which has no previous screen, or in a sheet, which has Close. */
function GoBackButton() {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  if (!navigation || isTab) return null;
  return (
    <Button
      variant="secondary"
      icon="arrow-left"
      label={t('common.states.goBack')}
      onPress={navigation.goBack}
    />
  );
}
