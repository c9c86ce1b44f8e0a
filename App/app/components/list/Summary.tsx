import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@app/hooks/useIsLargeText';
import { GUTTER, type Ink } from '@app/theme';

import Text from '../Text';

interface Props {
  picture?: ReactNode;
  title: string;
  /** After the title, such as "Queued". */
  mark?: ReactNode;
  detail?: string;
  codes?: string;
  amount?: string;
  amountInk?: Ink;
  badges?: ReactNode;
  isGreyed?: boolean;
}

/** How a record looks in a phone's list. */
export default function Summary({
  picture,
  title,
  mark,
  detail,
  codes,
  amount,
  badges,
  ...props
}: Props) {
  const ink = props.isGreyed ? 'secondary' : 'text';
  const isLargeText = useIsLargeText();
  const end = (
    <View style={styles.end}>
      {amount ? (
        <Text ink={props.amountInk ?? ink} weight="bold">
          {amount}
        </Text>
      ) : null}
      {badges}
    </View>
  );
  return (
    <View style={styles.summary}>
      {picture}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text ink={ink} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {mark}
        </View>
        {detail ? (
          <Text size="detail" ink="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {codes ? (
          <Text size="detail" ink="secondary" isCode numberOfLines={1}>
            {codes}
          </Text>
        ) : null}
        {isLargeText && end}
      </View>
      {!isLargeText && end}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  words: { flex: 1, marginRight: -6 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1 },
  end: { alignItems: 'flex-end', gap: 3 },
});
