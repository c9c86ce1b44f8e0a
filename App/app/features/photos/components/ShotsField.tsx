import { StyleSheet, View } from 'react-native';

import ShotButtons from './ShotButtons';
import ShotStrip, { type ShotsProps } from './ShotStrip';

/** The photos of a card that is not saved yet. */
export default function ShotsField({ shots, onChange }: ShotsProps) {
  return (
    <View style={styles.field}>
      {shots.length > 0 && <ShotStrip shots={shots} onChange={onChange} />}
      <ShotButtons
        count={shots.length}
        onShots={added => onChange([...shots, ...added])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 10 } });
