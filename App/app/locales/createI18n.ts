import { createInstance } from 'i18next';

import { displayMoney } from '@unbolt/data/money';

import type { en } from './en';

export const languageNames = { en: 'English', ru: 'Русский' };
export type Language = keyof typeof languageNames;

/** All that can be said when a language's words do not arrive. */
export const reloadLabels: Record<Language, string> = {
  en: 'Could not load. Try again',
  ru: 'Не удалось загрузить. Повторить',
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const words = {
  en: async () => (await import('./en')).en,
  ru: async () => (await import('./ru')).ru,
};

/** Loads one language. `Translation` makes each complete, so none needs a fallback. */
export async function createI18n(language: Language) {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: await words[language]() } },
    initAsync: false,
    // React sets every string as text.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('money', displayMoney);
  return i18n;
}
