import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Mark from '@app/components/Mark';
import PromptHost from '@app/components/prompts/PromptHost';
import Text from '@app/components/Text';
import { GUTTER, usePalette } from '@app/theme';

interface Props {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The frame of the screens that come before Home. */
export default function Doorway({ title, subtitle, children }: Props) {
  const { page } = usePalette();
  return (
    <SafeAreaView role="main" style={[styles.fill, { backgroundColor: page }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <View style={styles.column}>
            <View style={styles.heading}>
              <Mark size={64} />
              <Text role="heading" size="largeTitle" style={styles.text}>
                {title}
              </Text>
              <Text ink="secondary" style={styles.text}>
                {subtitle}
              </Text>
            </View>
            <PromptHost>{children}</PromptHost>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
  column: { width: '100%', maxWidth: 380, gap: 14 },
  heading: { alignItems: 'center', gap: 8, marginBottom: 12 },
  text: { textAlign: 'center' },
});
