import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  caption?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, caption, action }: SectionHeaderProps) {
  return (
    <Row>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" align="right" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button variant="link" {...action} />
        </View>
      )}
    </Row>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  caption: { flexShrink: 2 },
  // The button keeps its touch target without making the header taller.
  action: { marginVertical: -spacing.md },
});
