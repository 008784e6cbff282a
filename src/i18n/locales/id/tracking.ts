import type { tracking as english } from '../en/tracking';
import type { Translation } from '../types';

export const tracking: Translation<typeof english> = {
  errors: {},
};
