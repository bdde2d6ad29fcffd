import type { i18n } from 'i18next';
import { createContext, use } from 'react';

export const TranslationContext = createContext<i18n | null>(null);

/** A language change provides a new i18next instance, so no component has to subscribe to one. */
export function useTranslation(): Pick<i18n, 't'> {
  const instance = use(TranslationContext);
  if (!instance) throw new Error('useTranslation requires a TranslationContext provider');
  return instance;
}
