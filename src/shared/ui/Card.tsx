import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook, radius, spacing } from '@/theme';

import { Touchable } from './Touchable';

export const CARD_PADDING = 14;

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** A link button in the bottom right corner of a pressable card. Leave room for it. */
  cornerAction?: ReactNode;
  /** Controls below the pressable area: a screen reader cannot reach a nested button. */
  footer?: ReactNode;
  isSelected?: boolean;
  /** Dims the content and ignores presses, while its data is being replaced. */
  isOutdated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, onLongPress, isSelected, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      {onPress && !props.isOutdated ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-checked={isSelected}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={[styles.content, props.style]}
        >
          {children}
        </Touchable>
      ) : (
        <View style={[styles.content, props.isOutdated && styles.outdated, props.style]}>
          {children}
        </View>
      )}
      {props.cornerAction ? <View style={styles.cornerAction}>{props.cornerAction}</View> : null}
      {props.footer ? <View style={styles.footer}>{props.footer}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.link, backgroundColor: colors.tint },
  outdated: { opacity: 0.45 },
  content: { padding: CARD_PADDING, gap: spacing.md },
  cornerAction: { position: 'absolute', right: CARD_PADDING, bottom: 1 },
  footer: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING, gap: spacing.sm },
}));
