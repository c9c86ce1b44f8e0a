import { type Ref, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@app/device/Device';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useScanGuard } from '@app/hooks/useScanGuard';
import { fontFamily, TARGET, usePalette } from '@app/theme';

interface Props {
  ref: Ref<TextInput>;
  value: string;
  placeholder: string;
  onChange(text: string): void;
  onSubmit(): void;
}

interface Key {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

/** Grows with its text. On a desk Enter sends, and Shift+Enter breaks the line. */
export default function MessageInput({ onChange, onSubmit, ...props }: Props) {
  const { t } = useTranslation();
  const { page, hairline, accent, text, secondary } = usePalette();
  const { desk } = useDevice();
  const hasKeys = useIsDesk() && Boolean(desk);
  const [isFocused, setIsFocused] = useState(false);
  const guardedText = useScanGuard({
    value: props.value,
    onChangeText: onChange,
  });

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing }: Key = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <TextInput
      {...props}
      {...(Platform.OS === 'web' && { rows: props.value.split('\n').length })}
      multiline
      aria-label={t('composer.message')}
      placeholderTextColor={secondary}
      {...guardedText}
      onKeyPress={hasKeys ? sendOnEnter : undefined}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        {
          color: text,
          backgroundColor: page,
          borderColor: isFocused ? accent : hairline,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    maxHeight: 154,
    paddingHorizontal: 16,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: TARGET / 2,
    borderWidth: 1,
    fontFamily,
    fontSize: 16,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
