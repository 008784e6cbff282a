import type { attendance as english } from '../en/attendance';
import type { Translation } from '../types';

export const attendance: Translation<typeof english> = {
  errors: {},
};
