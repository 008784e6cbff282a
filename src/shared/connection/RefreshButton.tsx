import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/ui/IconButton';
import { TOUCH_TARGET_SIZE, useTheme } from '@/theme';

interface RefreshButtonProps {
  isRefreshing: boolean;
  onPress: () => void;
}

export function RefreshButton({ isRefreshing, onPress }: RefreshButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isRefreshing) {
    return <IconButton icon="refresh" label={t('routers.checkAgain')} onPress={onPress} />;
  }
  return (
    <View style={styles.indicator}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
