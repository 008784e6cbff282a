import type { ticketReport as english } from '../en/ticketReport';
import type { Translation } from '../types';

export const ticketReport: Translation<typeof english> = {
  errors: {},
};
