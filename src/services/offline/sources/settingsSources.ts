import type { SettingsResponse } from '@/services/api';

import type { OfflineSource } from '../sourceDefinition';

const companySettings: OfflineSource<SettingsResponse> = {
  roles: ['admin', 'collector', 'technician'],
  tags: ['settings'],
  fetch: get => get('/settings'),
};

export const settingsSources = { companySettings };
