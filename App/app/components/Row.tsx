import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { mdiCheck, mdiChevronRight } from '@mdi/js';

import { useIsLargeText } from '@app/hooks/useIsLargeText';
import { GUTTER, type Ink } from '@app/theme';

import type { Action } from './Action';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export interface RowProps {
  label: string;
  detail?: string;
  value?: string | number | null;
  isCode?: boolean;
  icon?: string;
  /** A coloured row is an action, and has no chevron. */
  ink?: Ink;
  leading?: ReactNode;
  /** Before the chevron, such as a count. */
  mark?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** In a list of choices, where it replaces the chevron. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** It was undone or reversed. */
  isStruck?: boolean;
  onPress?: Action['onPress'];
  onMenu?: Action['onPress'];
}

const SHORT_VALUE = 14;

export default function Row({
  label,
  detail,
  value,
  icon,
  ink,
  onPress,
  ...props
}: RowProps) {
  const hasChevron =
    onPress && !ink && !props.trailing && props.isChecked === undefined;
  const isLargeText = useIsLargeText();
  const beside = [
    styles.value,
    String(value).length > SHORT_VALUE && styles.longValue,
  ];
  const shownValue = (value ?? '') !== '' && (
    <Text
      ink="secondary"
      isCode={props.isCode}
      selectable={!onPress}
      style={[!isLargeText && beside, props.isStruck && styles.struck]}
    >
      {value}
    </Text>
  );
  const content = (
    <>
      {icon ? <Icon path={icon} ink={ink} size={22} /> : props.leading}
      <View style={styles.labels}>
        <Text
          ink={ink}
          selectable={!onPress}
          style={props.isStruck && styles.struck}
        >
          {label}
        </Text>
        {detail ? (
          <Text size="detail" ink="secondary">
            {detail}
          </Text>
        ) : null}
        {isLargeText && shownValue}
      </View>
      {!isLargeText && shownValue}
      {props.mark}
      {props.trailing}
      {props.isChecked && <Icon path={mdiCheck} ink="accent" size={22} />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon path={mdiChevronRight} size={22} />
        </View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      style={[styles.row, props.isDisabled && styles.disabled]}
      onPress={onPress}
      onMenu={props.onMenu}
      isDisabled={props.isDisabled}
      aria-pressed={props.isChecked}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 50,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  // A long value wraps before its label does.
  longValue: { flexGrow: 100, flexBasis: '40%' },
  value: { flexShrink: 0, textAlign: 'right' },
  chevron: { marginHorizontal: -6 },
  struck: { textDecorationLine: 'line-through' },
  disabled: { opacity: 0.4 },
});
