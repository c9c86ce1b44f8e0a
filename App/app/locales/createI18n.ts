import { createInstance } from 'i18next';

import { formatMoney } from '@unbolt/data/money';

import { en } from './en';
import { ru } from './ru';

export const languageNames = { en: 'English', ru: 'Русский' };
export type Language = keyof typeof languageNames;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    // React sets every string as text.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('money', formatMoney);
  return i18n;
}
