import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconSquare';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** A smaller version, for a section or a sheet. */
  compact?: boolean;
  /** The buttons of the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, compact, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={compact ? 56 : 96} />
      <Text
        role="heading"
        variant={compact ? 'strong' : 'heading'}
        align="center"
        style={!compact && styles.title}
      >
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      ) : null}
      {children ? (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

export function NoResults({ onClear }: { onClear?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.states.noResultsTitle')}
      message={t('common.states.noResultsMessage')}
    >
      {onClear && <Button variant="secondary" label={t('common.reset')} onPress={onClear} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
});
