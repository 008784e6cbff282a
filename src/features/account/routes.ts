import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { CompanyScreen } from './screens/CompanyScreen';
import { MoreScreen } from './screens/MoreScreen';
import { StaffDetailScreen } from './screens/StaffDetailScreen';
import { StaffFormScreen } from './screens/StaffFormScreen';
import { StaffListScreen } from './screens/StaffListScreen';

export const accountRoutes = {
  tabs: { More: MoreScreen },
  screens: {
    ChangePassword: { component: ChangePasswordScreen, roles: ALL_ROLES },
    Company: { component: CompanyScreen, roles: ['admin'] },
    StaffList: { component: StaffListScreen, roles: ['admin'] },
    StaffDetail: { component: StaffDetailScreen, roles: ['admin'] },
    StaffForm: { component: StaffFormScreen, roles: ['admin'] },
  },
} satisfies FeatureRoutes;
