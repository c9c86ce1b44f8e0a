import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiClose } from '@mdi/js';

import Button from '@app/components/Button';
import Icon from '@app/components/Icon';
import Spinner from '@app/components/Spinner';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import type { OutgoingFile } from '@app/data/messages/Unsent';
import { isPictured } from '@app/features/attachments/components/FileGrid';
import FileLine from '@app/features/attachments/components/FileLine';
import MediaTile from '@app/features/attachments/components/MediaTile';
import { TARGET, themes, usePalette } from '@app/theme';

interface Props {
  files: OutgoingFile[];
  isOpening: boolean;
  onRemove(files: OutgoingFile[]): void;
}

const frame = { width: 88, height: 88 };
const { scrim, text } = themes.dark.palette;

/** Shows each file before it goes. None is sent until its author presses Send. */
export default function ConfirmTray({ files, isOpening, onRemove }: Props) {
  const { t } = useTranslation();
  const { page } = usePalette();
  const [first] = files;
  const question =
    files.length > 1
      ? t('composer.confirmMany', { count: files.length })
      : t(first ? `composer.confirm.${first.type}` : 'composer.opening');

  return (
    <View role="group" aria-label={question}>
      <View style={styles.head}>
        <Text weight="semibold" aria-live="polite" style={styles.question}>
          {question}
        </Text>
        <Button
          isPlain
          label={t('common.cancel')}
          isDisabled={isOpening}
          onPress={() => onRemove(files)}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {files.map(file => (
          <View key={file.id}>
            {isPictured(file) ? (
              <MediaTile
                file={file}
                uri={file.type === 'photo' ? file.uri : file.posterUri}
                frame={frame}
              />
            ) : (
              <View style={[styles.file, { backgroundColor: page }]}>
                <FileLine file={file} />
              </View>
            )}
            <Touchable
              aria-label={t('composer.remove', { name: file.name })}
              style={styles.remove}
              onPress={() => onRemove([file])}
            >
              <View style={styles.cross}>
                <Icon path={mdiClose} color={text} size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {isOpening && (
          <View style={frame}>
            <Spinner />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  question: { flex: 1, paddingLeft: 8 },
  strip: { gap: 8, paddingHorizontal: 8, paddingBottom: 4 },
  file: {
    width: 240,
    minHeight: frame.height,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 32,
    borderRadius: 8,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'flex-end',
    padding: 5,
    borderRadius: 8,
  },
  cross: { padding: 4, borderRadius: 12, backgroundColor: scrim },
});
