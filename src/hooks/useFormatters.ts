import { createContext, use } from 'react';

import { formattersByLanguage, type Formatters } from '../i18n/formatters';

export const FormattersContext = createContext(formattersByLanguage.de);

/** Returns the interface language and its formatters. */
export function useFormatters(): Formatters {
  return use(FormattersContext);
}
