import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { i18n } from '@/i18n';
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
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('common.states.crashTitle')}
          message={i18n.t('common.states.crashMessage')}
        >
          <Button label={i18n.t('common.states.crashAction')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </View>
  );
}
