import { StyleSheet, View } from 'react-native';

import { type Actions, offered } from './Action';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

export interface EmptyStateProps {
  icon: string;
  title: string;
  /** What to do next. */
  hint?: string;
  actions?: Actions;
}

export default function EmptyState({
  icon,
  title,
  hint,
  actions,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon path={icon} size={44} />
      <Text weight="semibold" style={styles.text}>
        {title}
      </Text>
      {hint ? (
        <Text ink="secondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
      {offered(actions).map(action => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 36,
  },
  text: { maxWidth: 380, textAlign: 'center' },
  button: { marginTop: 6, paddingHorizontal: 20 },
});
