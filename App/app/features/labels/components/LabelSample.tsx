import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/theme';

import { type Bearer, useLabel } from '../hooks/useLabel';
import LabelPicture from './LabelPicture';

/** Shows what a kind of label looks like, at the head of its card. */
export default function LabelSample(bearer: Bearer) {
  const { well } = usePalette();
  return (
    <View aria-hidden style={[styles.sample, { backgroundColor: well }]}>
      <LabelPicture label={useLabel(bearer)} />
    </View>
  );
}

const styles = StyleSheet.create({ sample: { paddingVertical: 16 } });
