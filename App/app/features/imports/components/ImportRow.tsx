import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Import } from '@unbolt/data/imports/schema';

import Badge from '@app/components/Badge';
import Row from '@app/components/Row';
import { useFormat } from '@app/hooks/useFormat';
import type { Tone } from '@app/theme';

const tones: Record<Import['status'], Tone> = {
  checking: 'accent',
  ready: 'waiting',
  running: 'accent',
  fetching: 'accent',
  done: 'good',
  cancelled: 'secondary',
  failed: 'danger',
};

export default function ImportRow({ record }: { record: Import }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { moment } = useFormat();
  const { id, status, startedAt, tally } = record;
  return (
    <Row
      label={record.fileName}
      detail={[
        moment(record.createdAt),
        startedAt && t('imports.brief', { ...tally }),
      ]
        .filter(Boolean)
        .join(' · ')}
      mark={
        <Badge label={t(`imports.statuses.${status}`)} tone={tones[status]} />
      }
      onPress={() => navigate('Import', { id })}
    />
  );
}
