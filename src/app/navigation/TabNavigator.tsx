import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { type Role, useGetSessionQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import type { FeatureRoutes, TabRoutes } from '@/shared/navigation/types';
import { useNotificationPresses } from '@/shared/notifications/useOpenNotification';

import { FEATURE_ROUTES } from './featureRoutes';
import { TabBar } from './TabBar';

const TAB_NAMES_BY_ROLE: Record<Role, (keyof TabRoutes)[]> = {
  admin: ['Dashboard', 'Subscribers', 'Tickets', 'StaffMap', 'More'],
  collector: ['CollectorToday', 'Invoices', 'Attendance', 'More'],
  technician: ['TechnicianToday', 'Tasks', 'Attendance', 'More'],
};
const TAB_COMPONENTS: NonNullable<FeatureRoutes['tabs']> = Object.assign(
  {},
  ...FEATURE_ROUTES.map(feature => feature.tabs),
);

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { role } = useCurrentUser();
  // This subscription checks the session on launch, on foreground and on reconnect.
  useGetSessionQuery();
  useNotificationPresses();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TAB_NAMES_BY_ROLE[role].map(name => {
        const component = TAB_COMPONENTS[name];
        return component && <Tabs.Screen key={name} name={name} component={component} />;
      })}
    </Tabs.Navigator>
  );
}
