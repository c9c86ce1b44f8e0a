import {
  memo,
  type ReactNode,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Binding } from '@app/hooks/useForm';
import { useScanGuard } from '@app/hooks/useScanGuard';
import { codeFontFamily, fontFamily, GUTTER, usePalette } from '@app/theme';

import Text from '../Text';
import { useAutoFocus } from '../useAutoFocus';
import FieldError from './FieldError';

export interface FieldLook extends Omit<
  TextInputProps,
  'value' | 'onChange' | 'onBlur' | 'style'
> {
  label: string;
  /** Only such a field keeps what a hand scanner types into it. */
  isCode?: boolean;
  /** A unit, or a button. */
  trailing?: ReactNode;
}

function TextField({
  label,
  value,
  onChange,
  onBlur,
  error,
  focusRequest = 0,
  isCode,
  trailing,
  onSubmitEditing,
  ...inputProps
}: FieldLook & Binding<string>) {
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  useAutoFocus(input, inputProps.autoFocus);
  useEffect(() => {
    if (focusRequest > 0) input.current?.focus();
  }, [focusRequest]);
  const text = { value, onChangeText: onChange, onSubmitEditing };
  const guardedText = useScanGuard(text);

  const ink = error ? 'danger' : isFocused ? 'accent' : 'secondary';
  return (
    <View>
      {(isFocused || Boolean(error)) && (
        <View style={[styles.edge, { backgroundColor: palette[ink] }]} />
      )}
      <Text size="detail" ink={ink} aria-hidden style={styles.label}>
        {label}
      </Text>
      <View style={styles.line}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          {...(isCode ? text : guardedText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          autoComplete="off"
          placeholderTextColor={palette.placeholder}
          {...(isCode && { autoCapitalize: 'characters', autoCorrect: false })}
          {...inputProps}
          style={[
            styles.input,
            isCode && styles.code,
            inputProps.multiline ? styles.multiline : styles.underLabel,
            { color: inputProps.readOnly ? palette.secondary : palette.text },
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError id={errorId} error={error} />
    </View>
  );
}

// Without a comparison, React 19.2 leaves a memoised component's effect events stale.
export default memo(TextField, shallowEqual);

const LABEL_HEIGHT = 26;

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, width: 3 },
  label: { paddingHorizontal: GUTTER, paddingTop: 8 },
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
    fontSize: 16,
    fontFamily,
  },
  // The input reaches up over its label, so that the whole row is the target.
  underLabel: { marginTop: -LABEL_HEIGHT, paddingTop: LABEL_HEIGHT + 2 },
  multiline: { minHeight: 76, paddingTop: 2, textAlignVertical: 'top' },
  code: { fontFamily: codeFontFamily },
  trailing: { paddingRight: GUTTER, paddingBottom: 9 },
});
