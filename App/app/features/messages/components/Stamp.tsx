import { StyleSheet, View } from 'react-native';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import type { Tone } from '@app/theme';

interface Props {
  icon: string;
  tone: Tone;
  text: string;
}

/** A state at the foot of a bubble: its label, or how its delivery stands. */
export default function Stamp({ icon, tone, text }: Props) {
  return (
    <View style={styles.stamp}>
      <Icon path={icon} ink={tone} size={15} />
      <Text
        size="tiny"
        ink={tone}
        weight={tone === 'secondary' ? undefined : 'semibold'}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
