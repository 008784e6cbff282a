import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';

import { FieldFrame, type FieldFrameProps, InputBox } from './FieldFrame';

export interface SelectInputProps extends FieldFrameProps {
  valueText?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function SelectInput({ valueText, icon = 'chevron-down', ...props }: SelectInputProps) {
  const { t } = useTranslation();
  const text = valueText || (props.placeholder ?? t('common.choose'));
  const onClear = valueText ? props.onClear : undefined;
  return (
    <FieldFrame {...props}>
      <InputBox hasError={Boolean(props.error)}>
        <Touchable
          aria-label={`${props.label}: ${text}`}
          accessibilityHint={props.error ?? props.hint}
          onPress={() => props.onPress()}
          style={styles.target}
        >
          <Text variant="input" color={valueText ? 'text' : 'placeholder'} style={styles.value}>
            {text}
          </Text>
          {!onClear && <Icon name={icon} color="secondaryText" />}
        </Touchable>
        {onClear && (
          <IconButton
            icon="close"
            label={t('common.clearField', { label: props.label })}
            onPress={onClear}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
});
