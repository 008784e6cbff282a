import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { type Space, spacing } from '@/theme';

import { InputScrollView } from './InputScrollView';
import { Column } from './Layout';

interface ScrollContentProps {
  /** Scrolls with the content, without its padding. */
  hero?: ReactNode;
  onRefresh?: () => unknown;
  gap?: Space;
  children: ReactNode;
}

export function ScrollContent({ hero, onRefresh, gap = 'md', children }: ScrollContentProps) {
  return (
    <InputScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.container}
    >
      {hero}
      <Column gap={gap} style={styles.content}>
        {children}
      </Column>
    </InputScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
