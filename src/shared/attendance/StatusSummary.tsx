import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

export interface StatusSummaryProps {
  leading?: ReactNode;
  title: string;
  subtitle: string;
  badge: ReactNode;
}

/** Like `Summary`, but `badge` shares only the title's line, and wraps below a long title. */
export function StatusSummary({ leading, title, subtitle, badge }: StatusSummaryProps) {
  return (
    <Row gap="md" align="flex-start">
      {leading}
      <Column grow style={styles.lines}>
        <Row wrap justify="space-between" style={styles.lines}>
          <Text variant="strong" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle !== '' && <Text variant="caption">{subtitle}</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { rowGap: spacing.xs },
  title: { flexShrink: 1 },
});
