import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useDevice } from '@app/device/Device';
import { createI18n } from '@app/locales/createI18n';
import { themes } from '@app/theme';

import { languageOf, selectPreferences } from '../slice';

/** Gives the app its language and theme. */
export default function Preferences({ children }: { children: ReactNode }) {
  const device = useDevice();
  const deviceAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSelector(selectPreferences);
  const language = languageOf(chosen, device);
  const theme = themes[chosen.appearance ?? deviceAppearance];
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    device.desk?.setLanguage(language);
  }, [device, i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
