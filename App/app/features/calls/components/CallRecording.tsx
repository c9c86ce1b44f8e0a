import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiTrayArrowDown } from '@mdi/js';

import type { Call } from '@unbolt/data/calls/schema';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import type { DataState } from '@app/data/DataStore';
import { useNotices } from '@app/data/hooks/useNotices';
import { useReadOnce } from '@app/data/hooks/useReadOnce';

import RecordingPlayer from './RecordingPlayer';

export default function CallRecording({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { tellFailure } = useNotices();
  const readOnce = useReadOnce();
  const serverUrl = useSelector(({ session }: DataState) => session.serverUrl);
  const fetchUrl = async () =>
    serverUrl + (await readOnce('getRecordingLink', { id: call.id })).url;

  if (!call.recording) return null;
  if (call.recording.type !== 'file') {
    return (
      <RecordingPlayer fetchUrl={fetchUrl} expectedS={call.durationS ?? 0} />
    );
  }
  return (
    <Group
      caption={t('calls.player.title')}
      footer={t('calls.player.unknownFormat')}
    >
      <Row
        label={t('calls.player.download')}
        icon={mdiTrayArrowDown}
        ink="accent"
        onPress={() =>
          fetchUrl()
            .then(url => Linking.openURL(url))
            .catch(tellFailure)
        }
      />
    </Group>
  );
}
