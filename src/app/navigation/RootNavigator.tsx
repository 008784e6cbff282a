import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { SignInScreen } from '@/features/account/screens/SignInScreen';
import type { Role } from '@/services/api';
import { selectUser } from '@/services/session/sessionSlice';
import { useAppSelector } from '@/services/store/hooks';
import type { StackRoutes } from '@/shared/navigation/types';

import { FEATURE_ROUTES } from './featureRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function renderScreens(role: Role) {
  return FEATURE_ROUTES.flatMap(feature => Object.entries(feature.screens))
    .filter(([, screen]) => screen.roles.includes(role))
    .map(([name, screen]) => (
      <Stack.Screen
        key={name}
        name={name as keyof StackRoutes}
        component={screen.component as ComponentType}
      />
    ));
}

export function RootNavigator() {
  const role = useAppSelector(state => selectUser(state)?.role);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {role ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderScreens(role)}
        </Stack.Group>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
