import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { usePalette } from '@app/theme';

import type { Action } from '../Action';
import Button from '../Button';
import NoticeBar from '../NoticeBar';
import Overlay from '../prompts/Overlay';
import SecondTapCover from '../SecondTapCover';
import Text from '../Text';
import { useWindowTitle } from './exit';

export interface SheetProps {
  title: string;
  action?: Action;
  /** "Cancel" by default. */
  exitLabel?: string;
  /** On a desk a sheet fits its content, unless it holds a list or two columns. */
  size?: keyof typeof deskSizes;
  children?: ReactNode;
}

/** The frame of an editor or a picker: Cancel, a title and one action. */
export default function Sheet({
  title,
  action,
  exitLabel,
  size = 'fitted',
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { page, hairline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const isFloating = useIsDesk() && Platform.OS === 'web';
  const cancel = () => navigation.goBack();
  useWindowTitle(title);

  const sheet = (
    <KeyboardAvoidingView
      // On iOS the scroll views make room themselves.
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[
        isFloating ? [styles.floating, deskSizes[size]] : styles.full,
        { backgroundColor: page, borderColor: hairline },
        // An iOS sheet starts below the status bar.
        Platform.OS !== 'ios' && { paddingTop: top },
      ]}
    >
      <View style={[styles.bar, { borderColor: hairline }]}>
        <View style={styles.start}>
          <Button
            isPlain
            label={exitLabel ?? t('common.cancel')}
            onPress={cancel}
          />
        </View>
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.end}>
          {action && <Button isPrimary isPlain={!isFloating} {...action} />}
        </View>
      </View>
      {children}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );

  const layers = (
    <>
      {sheet}
      <NoticeBar />
      <SecondTapCover />
    </>
  );

  // A phone's navigator presents it; a browser needs the overlay.
  return Platform.OS === 'web' ? (
    <Overlay label={title} onClose={cancel}>
      {layers}
    </Overlay>
  ) : (
    layers
  );
}

const deskSizes = StyleSheet.create({
  fitted: { width: 520 },
  list: { width: 560, height: 680 },
  wide: { width: 940 },
});

const styles = StyleSheet.create({
  full: { flex: 1, alignSelf: 'stretch' },
  floating: {
    maxHeight: '92%',
    borderRadius: 16,
    borderWidth: 1,
    overflow: 'hidden',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: 2,
    paddingRight: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  start: { minWidth: 88, alignItems: 'flex-start' },
  end: { minWidth: 82, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
