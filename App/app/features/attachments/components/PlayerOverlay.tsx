import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiClose, mdiMovieOffOutline } from '@mdi/js';

import type { AttachedFile } from '@unbolt/data/attachments/schema';

import type { Action } from '@app/components/Action';
import EmptyState from '@app/components/EmptyState';
import IconButton from '@app/components/IconButton';
import Overlay from '@app/components/prompts/Overlay';
import Spinner from '@app/components/Spinner';
import Text from '@app/components/Text';
import { useIsOnline } from '@app/data/connectivity';
import { useDevice } from '@app/device/Device';
import Darkroom from '@app/features/photos/components/Darkroom';

interface Props {
  file: AttachedFile;
  uri?: string;
  share: Action & { icon: string };
  onClose(): void;
}

export default function PlayerOverlay({
  file: { name, type },
  uri,
  share,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { Player } = useDevice().videos;
  const isOnline = useIsOnline();
  // A renewed grant changes the address, which would start it over.
  const [playing, setPlaying] = useState(uri);
  if (uri && !playing) setPlaying(uri);
  const [hasFailed, setHasFailed] = useState(false);

  function retry() {
    setPlaying(uri);
    setHasFailed(false);
  }

  const player = playing ? (
    <Player
      uri={playing}
      hasPicture={type === 'video'}
      onError={() => setHasFailed(true)}
    />
  ) : (
    <Spinner />
  );
  return (
    <Overlay label={name} onClose={onClose}>
      <Darkroom>
        <View style={styles.bar}>
          <Text weight="semibold" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <IconButton {...share} ink="text" />
          <IconButton
            icon={mdiClose}
            ink="text"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View style={styles.stage}>
          {hasFailed ? (
            <EmptyState
              icon={mdiMovieOffOutline}
              title={t('attachments.cannotPlay')}
              hint={t(
                isOnline ? 'attachments.cannotPlayHint' : 'problems.offline',
              )}
              actions={[
                { label: t('common.retry'), isPrimary: true, onPress: retry },
              ]}
            />
          ) : (
            player
          )}
        </View>
      </Darkroom>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  name: { flex: 1, paddingHorizontal: 8 },
  stage: { flex: 1, justifyContent: 'center' },
});
