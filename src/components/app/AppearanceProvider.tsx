import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native/core';

import { getTheme } from '../../config/designs';
import type { Settings } from '../../domain/settings';
import { FormattersContext } from '../../hooks/useFormatters';
import { TranslationContext } from '../../hooks/useTranslation';
import { createI18n } from '../../i18n/createI18n';
import { formattersByLanguage } from '../../i18n/formatters';

type AppearanceProviderProps = Partial<Pick<Settings, 'design' | 'mode' | 'language'>> & {
  children: ReactNode;
};

/** Provides theme, messages and formatters. Omitted settings follow the device. */
export function AppearanceProvider({
  design = 1,
  mode = 'system',
  language: chosenLanguage,
  children,
}: AppearanceProviderProps) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [deviceLocale] = useLocales();
  const language = chosenLanguage ?? (deviceLocale.languageCode === 'de' ? 'de' : 'en');
  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = getTheme(design, mode === 'system' ? systemMode : mode);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />
      <TranslationContext value={i18n}>
        <FormattersContext value={formattersByLanguage[language]}>{children}</FormattersContext>
      </TranslationContext>
    </ThemeProvider>
  );
}
