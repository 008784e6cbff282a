import type { ListSubscribersApiArg } from '@/services/api';

export type SubscriberRoutes = {
  SubscriberList: { title: string; filters: ListSubscribersApiArg };
  SubscriberDetail: { subscriberId: string };
  SubscriberActivity: { subscriberId: string; name: string };
  SubscriberForm: { subscriberId: string } | undefined;
  SubscriberImport: undefined;
};
