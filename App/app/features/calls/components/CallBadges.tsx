import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Call } from '@unbolt/data/calls/schema';

import Badge from '@app/components/Badge';

import { callKinds, kindOf } from '../kinds';

const resultTones = {
  no_answer: 'waiting',
  tried: 'waiting',
  called_back: 'good',
  called_again: 'good',
} as const;

interface Props {
  call: Call;
  align?: 'flex-start' | 'flex-end';
}

/** What kind of call it was, and what came of it. */
export default function CallBadges({ call, align = 'flex-end' }: Props) {
  const { t } = useTranslation();
  const kind = kindOf(call);
  const result = call.outcome === 'no_answer' ? call.outcome : call.followUp;
  return (
    <View style={[styles.stack, { alignItems: align }]}>
      <Badge tone={callKinds[kind].tone} label={t(`calls.marks.${kind}`)} />
      {result && result !== 'due' && (
        <Badge tone={resultTones[result]} label={t(`calls.marks.${result}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 3 } });
