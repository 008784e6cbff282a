import { isApiError } from '@/services/api/errors';

/** Sending the same file again would give the same answer. */
export function isFileRefusal(error: unknown): boolean {
  return isApiError(error) && error.code.startsWith('import_');
}
