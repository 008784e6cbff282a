/** The OpenAPI tags. A mutation invalidates its own tag. */
export const TAGS = [
  'attendance',
  'auth',
  'cash',
  'connections',
  'dashboard',
  'health',
  'invoices',
  'isolation',
  'notifications',
  'payments',
  'plans',
  'reports',
  'routers',
  'schedules',
  'settings',
  'subscribers',
  'tickets',
  'tracking',
  'uploads',
  'users',
] as const;

export type Tag = (typeof TAGS)[number];

const BILLING_TAGS: Tag[] = ['invoices', 'payments', 'cash', 'isolation'];
const SUBSCRIBER_TAGS: Tag[] = ['subscribers', 'connections', 'routers'];

/** For the queries of each tag, the other tags whose mutations can change their result. */
export const TAG_DEPENDENCIES: Partial<Record<Tag, Tag[]>> = {
  attendance: ['schedules', 'settings', 'users'],
  auth: ['users'],
  cash: BILLING_TAGS,
  connections: [...SUBSCRIBER_TAGS, 'isolation'],
  dashboard: [
    ...BILLING_TAGS,
    ...SUBSCRIBER_TAGS,
    'attendance',
    'plans',
    'settings',
    'tickets',
    'users',
  ],
  invoices: [...BILLING_TAGS, ...SUBSCRIBER_TAGS],
  isolation: [...BILLING_TAGS, ...SUBSCRIBER_TAGS, 'settings'],
  payments: BILLING_TAGS,
  plans: SUBSCRIBER_TAGS,
  reports: [...BILLING_TAGS, 'tickets'],
  routers: SUBSCRIBER_TAGS,
  subscribers: [...BILLING_TAGS, ...SUBSCRIBER_TAGS, 'plans', 'users'],
  tickets: [...SUBSCRIBER_TAGS, 'users'],
  tracking: ['attendance', 'tickets', 'users'],
};

export function isTag(name: string): name is Tag {
  return (TAGS as readonly string[]).includes(name);
}
