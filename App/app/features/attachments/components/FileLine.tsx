import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { mdiFileDocumentOutline, mdiPlay } from '@mdi/js';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import type { FileFacts } from '@app/data/messages/Unsent';
import { TARGET, usePalette } from '@app/theme';

import { useMeasure } from '../hooks/useMeasure';

interface Props {
  file: FileFacts;
  isBusy?: boolean;
}

export default function FileLine({ file, isBusy }: Props) {
  const { accent, onAccent } = usePalette();
  const measure = useMeasure()(file);
  return (
    <View style={styles.line}>
      <View style={[styles.disc, { backgroundColor: accent }]}>
        {isBusy ? (
          <ActivityIndicator color={onAccent} aria-hidden />
        ) : (
          <Icon
            path={file.type === 'audio' ? mdiPlay : mdiFileDocumentOutline}
            ink="onAccent"
          />
        )}
      </View>
      <View style={styles.words}>
        <Text weight="medium" numberOfLines={2} style={styles.name}>
          {file.name}
        </Text>
        <Text size="detail" ink="secondary">
          {measure}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  disc: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { fontSize: 14, lineHeight: 19 },
  words: { flex: 1 },
});
