import type { FeatureRoutes } from '@/shared/navigation/types';

import { MoreScreen } from './screens/MoreScreen';

export const accountRoutes: FeatureRoutes = { tabs: { More: MoreScreen }, screens: {} };
