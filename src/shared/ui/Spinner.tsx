import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE, useTheme } from '@/theme';

/** A labelled activity indicator. By default, it is as large as the `IconButton` that it replaces. */
export function Spinner({ size = TOUCH_TARGET_SIZE }: { size?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.frame, { width: size, height: size }]}
    >
      <ActivityIndicator aria-hidden color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
