import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { noticeDismissed, selectNotices } from '@app/data/notices';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { RADIUS } from '@app/theme';

import { useFailureText } from './useFailureText';

const NEWS_MS = 3000;
const FAILURE_MS = 8000;

export default function NoticeBar() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const word = useFailureText();
  const isDesk = useIsDesk();
  const { queue, shownCount } = useSelector(selectNotices);
  const [notice] = queue;
  if (!notice) return null;

  const dismiss = () => dispatch(noticeDismissed());
  const isNews = typeof notice === 'string';
  return (
    <Snackbar
      key={shownCount}
      visible
      duration={isNews ? NEWS_MS : FAILURE_MS}
      onDismiss={dismiss}
      action={{ label: t('common.ok') }}
      wrapperStyle={[styles.place, !isDesk && styles.aboveTabs]}
      style={styles.bar}
    >
      {isNews ? notice : word(notice)}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: 520, alignSelf: 'center' },
  aboveTabs: { bottom: 60 },
  bar: { borderRadius: RADIUS },
});
