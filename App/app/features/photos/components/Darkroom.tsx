import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import SecondTapCover from '@app/components/SecondTapCover';
import { themes } from '@app/theme';

/** The whole screen, black in either theme. A modal has edges of its own to measure. */
export default function Darkroom({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider theme={themes.dark}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider style={styles.room}>
        <SafeAreaView style={styles.room}>{children}</SafeAreaView>
      </SafeAreaProvider>
      <SecondTapCover />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignSelf: 'stretch',
    backgroundColor: themes.dark.palette.page,
  },
});
