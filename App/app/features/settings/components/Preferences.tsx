import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import type { i18n as I18n } from 'i18next';

import Button from '@app/components/Button';
import { reportFault } from '@app/data/faults';
import { useDevice } from '@app/device/Device';
import { createI18n, reloadLabels } from '@app/locales/createI18n';
import { themes } from '@app/theme';

import { languageOf, selectPreferences } from '../slice';

/** Gives the app its language and theme. */
export default function Preferences({ children }: { children: ReactNode }) {
  const device = useDevice();
  const deviceAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSelector(selectPreferences);
  const language = languageOf(chosen, device);
  const theme = themes[chosen.appearance ?? deviceAppearance];
  const [i18n, setI18n] = useState<I18n>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    let isChosen = true;
    createI18n(language).then(
      loaded => {
        if (!isChosen) return;
        setI18n(loaded);
        device.desk?.setLanguage(language);
      },
      (error: unknown) => {
        reportFault(error);
        setHasFailed(true);
      },
    );
    return () => void (isChosen = false);
  }, [device, language]);

  if (!i18n) {
    return (
      hasFailed && (
        <ThemeProvider theme={theme}>
          <Button
            label={reloadLabels[language]}
            onPress={() => device.connection.releases?.reload()}
            style={styles.wholePage}
          />
        </ThemeProvider>
      )
    );
  }
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ wholePage: { flex: 1, borderRadius: 0 } });
