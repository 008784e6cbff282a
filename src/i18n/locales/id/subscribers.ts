import type { subscribers as english } from '../en/subscribers';
import type { Translation } from '../types';

export const subscribers: Translation<typeof english> = {
  errors: {},
};
