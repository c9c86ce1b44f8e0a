import { StyleSheet, View } from 'react-native';

import { mdiAccountOutline } from '@mdi/js';

import { sum } from '@unbolt/data/money';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import { type Tone, usePalette } from '@app/theme';

const tones: Tone[] = ['accent', 'purple', 'teal', 'waiting', 'danger'];

/** By the name, so that a person has one colour wherever they appear. */
function toneOf(name: string) {
  const codes = [...name].map((each, at) => each.charCodeAt(0) * (at + 1));
  return tones[sum(codes) % tones.length];
}

function initialsOf(name: string) {
  const [first = '', ...rest] = name.match(/(?<!\S)[\p{L}\d]/gu) ?? [];
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

interface Props {
  name: string;
  size?: number;
  /** Round for a person, and square for a group. */
  isGroup?: boolean;
  /** In place of the initials. */
  emblem?: { icon: string; tone: Tone };
}

export default function Avatar({ name, size = 36, isGroup, emblem }: Props) {
  const { wash } = usePalette();
  const tone = emblem?.tone ?? toneOf(name) ?? 'accent';
  // A bare phone number has no initials.
  const isNamed = isGroup || /\p{L}/u.test(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / (isGroup ? 4 : 2) },
        { backgroundColor: wash[tone] },
      ]}
    >
      {isNamed && !emblem ? (
        <Text
          size={size > 40 ? undefined : 'detail'}
          ink={tone}
          weight="bold"
          maxFontSizeMultiplier={1}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon path={emblem?.icon ?? mdiAccountOutline} ink={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
