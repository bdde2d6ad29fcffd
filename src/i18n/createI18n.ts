import { createInstance, type i18n } from 'i18next';

import type { Language } from '../domain/enums';
import { getMessages } from './getMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getMessages> };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getMessages(language) } },
    initAsync: false,
    // Messages are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
