import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing } from '@/theme';

/** Denser than `HeroTiles`, so that each label takes one line at a width of 360. */
export function StatusTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const tiles = [
    {
      label: t('dashboard.staffCheckedIn'),
      value: dashboard.staffCheckedInCount,
      onPress: () => navigation.navigate('AttendanceBoard', { filter: 'checked_in' }),
    },
    {
      label: t('dashboard.routersOnline', { count: dashboard.routersOnlineCount }),
      value: dashboard.routersOnlineCount,
      onPress: () => navigation.navigate('RouterList', { status: 'online' }),
    },
    {
      label: t('dashboard.routersOffline', { count: dashboard.routersOfflineCount }),
      value: dashboard.routersOfflineCount,
      onPress: () => navigation.navigate('RouterList', { status: 'offline' }),
    },
  ];
  return (
    <Row align="stretch">
      {tiles.map(({ label, value, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.tile}>
          <Text variant="heading" color="onPrimary" maxFontSizeMultiplier={1} style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" color="heroSecondaryText" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.xs + 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.heroTile,
  },
  value: { fontSize: 22 },
  label: { fontSize: 12 },
}));
