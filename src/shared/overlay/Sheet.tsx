import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/ui/IconButton';
import { InputScrollView } from '@/shared/ui/InputScrollView';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills most of the screen, and leaves scrolling and padding to a list in `children`. */
  hasList?: boolean;
  hasInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, hasList, hasInput, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  return (
    <Overlay
      label={title}
      position="bottom"
      onClose={onClose}
      hasInput={hasInput}
      style={[styles.sheet, hasList && styles.tall, { paddingBottom }]}
    >
      <GestureDetector gesture={swipeDown}>
        <Row collapsable={false} style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
      </GestureDetector>
      {hasList ? (
        children
      ) : (
        <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
      )}
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: '88%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  title: { flex: 1, marginVertical: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
