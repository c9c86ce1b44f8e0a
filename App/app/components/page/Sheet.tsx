import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { useIsLargeText } from '@app/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const cancel = () => navigation.goBack();
  useWindowTitle(title);

  const heading = (
    <Text
      role="heading"
      weight="semibold"
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </Text>
  );
  const sheet = (
    <View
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
        {!isLargeText && heading}
        <View style={styles.end}>
          {action && <Button isPrimary isPlain={!isFloating} {...action} />}
        </View>
      </View>
      {isLargeText && <View style={styles.underBar}>{heading}</View>}
      {children}
      <View style={{ height: bottom }} />
    </View>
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
    justifyContent: 'space-between',
    minHeight: 56,
    paddingLeft: 2,
    paddingRight: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  underBar: { flexDirection: 'row', padding: 8 },
  start: { minWidth: 88, alignItems: 'flex-start' },
  end: { flexShrink: 1, minWidth: 82, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
