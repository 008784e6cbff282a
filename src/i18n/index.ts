import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/id';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { id } from './locales/id';

export type Language = 'en' | 'id';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, id: { translation: id } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Values are rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
i18next.services.formatter?.add('wholeMinutes', seconds => String(Math.ceil(seconds / 60)));
moment.locale('en');

export const i18n = i18next;

export function setLanguage(language: Language): void {
  moment.locale(language);
  void i18next.changeLanguage(language);
}
