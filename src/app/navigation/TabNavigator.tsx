import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { type Role, useGetSessionQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import type { TabRoutes } from '@/shared/navigation/types';
import { useNotificationPresses } from '@/shared/notifications/useNotificationPresses';

import { TAB_COMPONENTS } from './featureRoutes';
import { TabBar } from './TabBar';

const TAB_NAMES_BY_ROLE: Record<Role, (keyof TabRoutes)[]> = {
  admin: ['Dashboard', 'Subscribers', 'Tickets', 'StaffMap', 'More'],
  collector: ['CollectorToday', 'Invoices', 'Attendance', 'More'],
  technician: ['TechnicianToday', 'Tasks', 'Attendance', 'More'],
};

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const { role } = useCurrentUser();
  // This subscription checks the session on launch, on foreground and on reconnect.
  useGetSessionQuery();
  useNotificationPresses();

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TAB_NAMES_BY_ROLE[role].map(name => (
        <Tabs.Screen key={name} name={name} component={TAB_COMPONENTS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
