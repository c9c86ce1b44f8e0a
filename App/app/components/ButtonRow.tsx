import { StyleSheet, View } from 'react-native';

import { type Actions, offered } from './Action';
import Button from './Button';

interface Props {
  actions: Actions;
  isHeld?: boolean;
}

export default function ButtonRow({ actions, isHeld }: Props) {
  const buttons = offered(actions);
  if (buttons.length === 0) return null;
  return (
    <View style={styles.row}>
      {buttons.map(action => (
        <Button
          key={action.label}
          {...action}
          isHeld={isHeld}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: '100%',
    paddingHorizontal: 7,
  },
});
