import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing, TOUCH_TARGET_SIZE } from '@/theme';

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A control between its label and its hint or error. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, hint, error } = props;
  useAnnouncement(error && `${label}: ${error}`);

  return (
    <Column style={styles.frame}>
      <Text variant="label">{props.isOptional ? t('common.optional', { label }) : label}</Text>
      {props.children}
      {error ? (
        <Row role="alert" gap="xs" align="baseline">
          <Icon name="alert-circle-outline" size={15} color="error" />
          <Text variant="caption" color="error" style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </Column>
  );
}

interface InputBoxProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function InputBox({ isFocused, hasError, children }: InputBoxProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { gap: spacing.xs + 2 },
  message: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    // The padding gives way to the wider border, so the content does not move.
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.link },
  invalidBox: { padding: 0, borderWidth: 2, borderColor: colors.error },
}));
