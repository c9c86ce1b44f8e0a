import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { TimeMark } from '@unbolt/data/time/schema';

import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';
import { GUTTER } from '@app/theme';

/** Under a mark's row: who reviewed it, and why they rejected it. */
export default function Verdict({ mark }: { mark: TimeMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rejectReason: reason, reviewedByName: name, reviewedAt } = mark;
  if (!reviewedAt) return null;
  return (
    <Text size="detail" ink="secondary" style={styles.verdict}>
      {reason ? (
        <Text size="detail" ink="danger">
          {`${t('time.reasonGiven', { reason })}\n`}
        </Text>
      ) : null}
      {`${name} · ${format.moment(reviewedAt)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  verdict: {
    paddingLeft: 50,
    paddingRight: GUTTER,
    paddingBottom: 10,
    marginTop: -6,
  },
});
