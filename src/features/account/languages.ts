import type { Language } from '@/i18n';

/** Each language is named in itself, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { id: 'Indonesia', en: 'English' };
