import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/shared/overlay/Toast';
import { createStyleHook, spacing, useTheme } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenProps {
  /** Without a title there is no header, and the content starts with a `Hero`. */
  title?: string;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  /** Search, chips or a month picker, fixed below the title. */
  toolbar?: ReactNode;
  /** The primary action, fixed above the keyboard. */
  footer?: ReactNode;
  backIcon?: 'arrow-left' | 'close';
  children: ReactNode;
}

/** A tab's screen gets a large title; any other gets a back button. */
export function Screen({ title, actions, toolbar, footer, backIcon, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const hasHeader = title !== undefined;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise be a gap above it.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar barStyle={isDark || !hasHeader ? 'light-content' : 'dark-content'} />
      )}
      <View style={[hasHeader ? styles.header : styles.heroInset, { paddingTop: insets.top }]}>
        {hasHeader && (
          <Row style={[styles.titleRow, !isTab && styles.titleRowWithBack]}>
            {!isTab && (
              <IconButton
                icon={backIcon ?? 'arrow-left'}
                label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
                onPress={navigation.goBack}
              />
            )}
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </Row>
        )}
        {toolbar ? (
          <Column gap="sm" style={styles.toolbar}>
            {toolbar}
          </Column>
        ) : null}
      </View>
      <View style={[styles.body, { paddingBottom: bodyInset }]}>
        {children}
        {isFocused && <Toast edge="bottom" inset={bodyInset} />}
      </View>
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  heroInset: { backgroundColor: colors.hero },
  titleRow: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleRowWithBack: { gap: spacing.xs, paddingLeft: spacing.xs },
  title: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
