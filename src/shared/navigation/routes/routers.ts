import type { RouterStatus } from '@/services/api';

export type RouterRoutes = {
  RouterList: { status: RouterStatus } | undefined;
  RouterDetail: { routerId: string };
  RouterForm: { routerId: string } | undefined;
  RouterOutages: { routerId: string; routerName: string };
  RouterMismatches: { routerId: string };
  SecretImport: { routerId: string };
  PppSecretForm: { subscriberId: string };
  PppProfileForm: { subscriberId: string };
};
