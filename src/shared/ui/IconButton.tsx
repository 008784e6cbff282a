import { View } from 'react-native';

import { createStyleHook, radius, TOUCH_TARGET_SIZE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'hero';
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({ variant = 'plain', badgeCount = 0, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={props.label}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[styles.button, styles[variant], props.disabled && styles.disabled]}
    >
      <Icon name={props.icon} size={24} color={variant === 'hero' ? 'onPrimary' : 'text'} />
      {badgeCount > 0 && (
        <View style={[styles.badge, variant === 'hero' && styles.heroBadge]}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  plain: {},
  filled: { backgroundColor: colors.fill },
  hero: { backgroundColor: colors.heroTile },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  heroBadge: { backgroundColor: tones.danger.solid },
}));
