import type { billingAdmin as english } from '../en/billingAdmin';
import type { Translation } from '../types';

export const billingAdmin: Translation<typeof english> = {
  errors: {},
};
