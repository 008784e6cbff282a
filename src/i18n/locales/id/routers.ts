import type { routers as english } from '../en/routers';
import type { Translation } from '../types';

export const routers: Translation<typeof english> = {
  errors: {},
};
