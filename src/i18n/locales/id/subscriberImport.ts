import type { subscriberImport as english } from '../en/subscriberImport';
import type { Translation } from '../types';

export const subscriberImport: Translation<typeof english> = {
  errors: {},
};
