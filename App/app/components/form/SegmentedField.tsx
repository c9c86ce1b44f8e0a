import { StyleSheet, View } from 'react-native';

import type { Binding } from '@app/hooks/useForm';
import { useIsLargeText } from '@app/hooks/useIsLargeText';
import { TARGET, usePalette } from '@app/theme';

import type { Option } from '../prompts/useChoiceMenu';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldError from './FieldError';

interface Props<Value> extends Binding<Value> {
  /** For screen readers: the options speak for themselves. */
  label: string;
  options: readonly Option<NoInfer<Value>>[];
  /** Each is as wide as its label needs, where equal shares would wrap one. */
  isFitted?: boolean;
}

/** Two or three choices side by side, each one tap away. */
export default function SegmentedField<Value>({
  label,
  options,
  value,
  onChange,
  error,
  isFitted,
}: Props<Value>) {
  const { accent } = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.segments, !isLargeText && styles.sideBySide]}
      >
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isFitted || isLargeText ? styles.fitted : styles.equal,
                isChecked && { backgroundColor: accent },
              ]}
            >
              <Text
                ink={isChecked ? 'onAccent' : 'text'}
                weight="medium"
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { gap: 4, padding: 4 },
  sideBySide: { flexDirection: 'row' },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  segment: {
    justifyContent: 'center',
    minHeight: TARGET,
    paddingHorizontal: 4,
    borderRadius: 9,
  },
  label: { textAlign: 'center' },
});
