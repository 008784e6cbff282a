import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  type ColorName,
  createStyleHook,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  pill: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'link',
  neutral: 'text',
  link: 'link',
  dangerLink: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `pill` is a header's Add button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A smaller label, for a button inside a card. */
  compact?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({ label, onPress, variant = 'primary', icon, ...props }: ButtonProps) {
  const styles = useVariantStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const isLarge = !props.compact && ['primary', 'danger', 'neutral'].includes(variant);
  return (
    <Touchable
      // Without a label, Android replaces the button's name with "busy" and never restores it.
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={props.isLoading ?? false}
      disabled={props.disabled || props.isLoading}
      onPress={() => onPress()}
      style={[
        layout.button,
        isLarge && layout.large,
        styles[variant],
        props.grow && layout.grow,
        props.disabled && layout.disabled,
      ]}
    >
      {props.isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isLarge ? 'subheading' : 'action'}
        color={color}
        align="center"
        style={layout.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const layout = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: 52 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

const useVariantStyles = createStyleHook(({ colors, tones }) => ({
  primary: { backgroundColor: colors.primary },
  pill: {
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  danger: { backgroundColor: tones.danger.solid },
  secondary: { backgroundColor: colors.tint },
  neutral: { backgroundColor: colors.fill },
  link: { paddingHorizontal: 0 },
  dangerLink: { paddingHorizontal: 0 },
}));
