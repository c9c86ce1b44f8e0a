import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { i18n as I18n } from 'i18next';

import type { Membership } from '@unbolt/data/companies/schema';

import PromptHost from '@app/components/prompts/PromptHost';
import { connectivitySlice } from '@app/data/connectivity';
import { noticesSlice } from '@app/data/notices';
import { MemberContext } from '@app/data/session/member';
import { sessionSlice } from '@app/data/session/slice';
import { syncSlice } from '@app/data/syncStatus';
import { type Device, DeviceContext } from '@app/device/Device';
import { GUTTER, themes } from '@app/theme';

interface Props {
  device: Device;
  appearance: keyof typeof themes;
  i18n: I18n;
  /** It fills the window. Other stories stand in a column as wide as a phone. */
  isScreen?: boolean;
  children: ReactNode;
}

const Stack = createNativeStackNavigator();
const reducer = combineSlices(
  connectivitySlice,
  noticesSlice,
  sessionSlice,
  syncSlice,
);
const member: Membership = {
  id: '',
  companyId: '',
  userId: '',
  role: 'owner',
  name: 'Olga Sokolova',
  companyName: 'North Yard',
  timeZone: 'Asia/Vladivostok',
  currency: 'RUB',
  enabledSections: [],
};

/** What the UI kit expects of the app around it. */
export default function Stage({
  device,
  appearance,
  i18n,
  isScreen,
  children,
}: Props) {
  const [store] = useState(() => configureStore({ reducer }));
  const theme = themes[appearance];

  const renderStory = () => (
    <PromptHost>
      {isScreen ? (
        children
      ) : (
        <ScrollView contentContainerStyle={styles.column}>
          {children}
        </ScrollView>
      )}
    </PromptHost>
  );
  // A sheet's Cancel has nowhere to go back to.
  const navigation = (
    <NavigationContainer onUnhandledAction={() => {}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: theme.palette.page },
        }}
      >
        <Stack.Screen name="Story">{renderStory}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );

  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <MemberContext value={member}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider theme={theme}>{navigation}</ThemeProvider>
          </I18nextProvider>
        </MemberContext>
      </Provider>
    </DeviceContext>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 390, gap: 12, padding: GUTTER },
});
