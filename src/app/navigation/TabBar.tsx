import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabRoutes } from '@/shared/navigation/types';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing } from '@/theme';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Attendance: { selected: 'clock', unselected: 'clock-outline' },
  CollectorToday: { selected: 'home', unselected: 'home-outline' },
  Dashboard: { selected: 'view-dashboard', unselected: 'view-dashboard-outline' },
  Invoices: { selected: 'receipt-text', unselected: 'receipt-text-outline' },
  More: { selected: 'dots-horizontal-circle', unselected: 'dots-horizontal-circle-outline' },
  StaffMap: { selected: 'map-marker-radius', unselected: 'map-marker-radius-outline' },
  Subscribers: { selected: 'account-group', unselected: 'account-group-outline' },
  Tasks: { selected: 'clipboard-text', unselected: 'clipboard-text-outline' },
  TechnicianToday: { selected: 'home', unselected: 'home-outline' },
  Tickets: { selected: 'ticket-confirmation', unselected: 'ticket-confirmation-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'secondaryText';
        const icon = TAB_ICONS[name][isSelected ? 'selected' : 'unselected'];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.indicator, isSelected && styles.selected]}>
              <Icon name={icon} size={24} color={color} />
            </View>
            <Text
              variant={isSelected ? 'badge' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: { paddingHorizontal: spacing.lg, paddingVertical: 3, borderRadius: radius.pill },
  selected: { backgroundColor: tones.brand.background },
}));
