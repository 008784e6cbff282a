import type { FeatureRoutes } from '@/shared/navigation/types';

import { PppProfileFormScreen } from './screens/PppProfileFormScreen';
import { PppSecretFormScreen } from './screens/PppSecretFormScreen';
import { RouterDetailScreen } from './screens/RouterDetailScreen';
import { RouterFormScreen } from './screens/RouterFormScreen';
import { RouterListScreen } from './screens/RouterListScreen';
import { RouterMismatchesScreen } from './screens/RouterMismatchesScreen';
import { RouterOutagesScreen } from './screens/RouterOutagesScreen';
import { SecretImportScreen } from './screens/SecretImportScreen';

export const routersRoutes: FeatureRoutes = {
  screens: {
    RouterList: { component: RouterListScreen, roles: ['admin'] },
    RouterDetail: { component: RouterDetailScreen, roles: ['admin'] },
    RouterForm: { component: RouterFormScreen, roles: ['admin'] },
    RouterOutages: { component: RouterOutagesScreen, roles: ['admin'] },
    RouterMismatches: { component: RouterMismatchesScreen, roles: ['admin'] },
    SecretImport: { component: SecretImportScreen, roles: ['admin'] },
    PppSecretForm: { component: PppSecretFormScreen, roles: ['admin'] },
    PppProfileForm: { component: PppProfileFormScreen, roles: ['admin'] },
  },
};
