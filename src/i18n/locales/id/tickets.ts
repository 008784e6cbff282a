import type { tickets as english } from '../en/tickets';
import type { Translation } from '../types';

export const tickets: Translation<typeof english> = {
  errors: {},
};
