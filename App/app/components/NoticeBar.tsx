import { useEffect, useId } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import {
  barMounted,
  barUnmounted,
  noticeDismissed,
  selectNotices,
} from '@app/data/notices';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { GUTTER, RADIUS, themes } from '@app/theme';

import Button from './Button';
import Text from './Text';
import { useFailureText } from './useFailureText';

const NEWS_MS = 3000;
const FAILURE_MS = 8000;
const UNDER_BAR = 58;
const OVER_MESSAGE_FIELD = 72;

/** The app has one and so does each sheet. Only the one in front speaks. */
export default function NoticeBar() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const word = useFailureText();
  const { top, bottom } = useSafeAreaInsets();
  // The foot of a phone holds the buttons that are needed next.
  const place = useIsDesk()
    ? { bottom: bottom + OVER_MESSAGE_FIELD }
    : { top: top + UNDER_BAR };
  const id = useId();
  useEffect(() => {
    dispatch(barMounted(id));
    return () => void dispatch(barUnmounted(id));
  }, [dispatch, id]);

  const { queue, shownCount, bars } = useSelector(selectNotices);
  const notice = bars.at(-1) === id ? queue[0] : undefined;
  const isNews = typeof notice === 'string';
  const text = isNews ? notice : notice && word(notice);
  useEffect(() => {
    if (!text) return undefined;
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      isNews ? NEWS_MS : FAILURE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, text, isNews, shownCount]);

  if (!text) return null;
  return (
    <ThemeProvider theme={themes.dark}>
      <View role="status" style={[styles.bar, place]}>
        <Text style={styles.text}>{text}</Text>
        <Button
          isPlain
          isPrimary
          label={t('common.ok')}
          onPress={() => dispatch(noticeDismissed())}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    width: '94%',
    maxWidth: 520,
    paddingLeft: GUTTER,
    paddingRight: 4,
    borderRadius: RADIUS,
    backgroundColor: themes.dark.palette.hairline,
  },
  text: { flex: 1, paddingVertical: 12, fontSize: 14, lineHeight: 20 },
});
