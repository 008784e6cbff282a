import type { billing as english } from '../en/billing';
import type { Translation } from '../types';

export const billing: Translation<typeof english> = {
  errors: {},
};
