import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CrashReporter } from '@/services/device/types';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { useTheme } from '@/theme';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.states.crashTitle')}
          message={t('common.states.crashMessage')}
        >
          <Button label={t('common.states.crashAction')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </View>
  );
}
