import { StyleSheet, View } from 'react-native';

import { mdiAlertCircleOutline, mdiChevronRight } from '@mdi/js';

import { RADIUS, TARGET, type Tone, usePalette } from '@app/theme';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  tone: Tone;
  icon?: string;
  title?: string;
  text?: string;
  onPress?(): void;
}

export default function Banner({
  tone,
  icon = mdiAlertCircleOutline,
  title,
  text,
  onPress,
}: Props) {
  const style = [styles.banner, { backgroundColor: usePalette().wash[tone] }];
  const content = (
    <>
      <Icon path={icon} ink={tone} size={20} />
      <Text ink={tone} style={styles.text}>
        {title ? (
          <Text ink={tone} weight="bold" style={styles.text}>
            {text ? `${title} ` : title}
          </Text>
        ) : null}
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable style={style} onPress={onPress}>
      {content}
      <Icon path={mdiChevronRight} ink={tone} size={20} />
    </Touchable>
  ) : (
    <View role="alert" accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
  text: { flex: 1, fontSize: 14, lineHeight: 19 },
});
