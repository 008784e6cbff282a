import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/shared/ui/Layout';
import { Logo } from '@/shared/ui/Logo';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

/** In a lower window the logo stands beside the name, so that the form fits without scrolling. */
const MIN_STACKED_WINDOW_HEIGHT = 720;

export function SignInBrand() {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View style={[styles.brand, isStacked ? styles.stacked : styles.inline]}>
      <Logo />
      <Column gap="xs" grow={!isStacked} style={styles.texts}>
        <Text variant="display" color="onPrimary">
          {t('common.appName')}
        </Text>
        <Text variant={isStacked ? 'input' : 'caption'} color="heroSecondaryText">
          {t('account.tagline')}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xxl },
  stacked: { justifyContent: 'flex-end', paddingVertical: spacing.xxl },
  inline: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  texts: { maxWidth: 260 },
});
