import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCloseCircle, mdiMagnify } from '@mdi/js';

import { useIsDesk } from '@app/hooks/useIsDesk';
import { useScanGuard } from '@app/hooks/useScanGuard';
import { useScannedCode } from '@app/hooks/useScannedCode';
import { useShortcut } from '@app/hooks/useShortcut';
import { fontFamily, RADIUS, TARGET, usePalette } from '@app/theme';

import type { Action } from './Action';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import { useAutoFocus } from './useAutoFocus';
import { useIsInSheet } from './useIsInSheet';

interface Props {
  placeholder: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  /** Takes a hand scanner's codes. A picker searches for them by default. */
  onScan?(code: string): unknown;
  autoFocus?: boolean;
  action?: Action & { icon: string };
}

const MAX_QUERY = 200;

export default function SearchField({
  placeholder,
  value,
  onChange,
  action,
  ...props
}: Props) {
  const { t } = useTranslation();
  const { well, text, secondary, accent } = usePalette();
  const isDesk = useIsDesk();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useShortcut('/', () => input.current?.focus());
  useAutoFocus(input, props.autoFocus);
  const isInSheet = useIsInSheet();
  useScannedCode(props.onScan ?? (isInSheet ? onChange : undefined));
  const guardedText = useScanGuard({
    value,
    onChangeText: onChange,
    onSubmitEditing: props.onSubmit,
  });

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: well, borderColor: isFocused ? accent : well },
      ]}
    >
      <Icon path={mdiMagnify} size={22} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={secondary}
        {...guardedText}
        // On a desk the arrow keys go on from here into the results.
        blurOnSubmit={!isDesk}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[styles.input, { color: text }]}
      />
      {value ? (
        <IconButton
          icon={mdiCloseCircle}
          ink="secondary"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      ) : (
        isDesk && (
          <Text ink="secondary" aria-hidden style={styles.shortcut}>
            /
          </Text>
        )
      )}
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 11,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 8,
    fontSize: 16,
    fontFamily,
  },
  shortcut: { paddingHorizontal: 16 },
});
