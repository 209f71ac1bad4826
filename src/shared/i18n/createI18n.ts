import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/preferences';

import { getTranslations } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: getTranslations(language) } },
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
