import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiCheck } from '@mdi/js';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useFailureText } from '@app/components/useFailureText';
import { useNotices } from '@app/data/hooks/useNotices';
import type { Remark } from '@app/data/outbox/entries';
import { useRuntime } from '@app/data/Runtime';
import { selectRemarks } from '@app/data/syncStatus';

import { useEntryView } from '../hooks/useEntryView';

function RemarkRow({ remark }: { remark: Remark }) {
  const word = useFailureText();
  const { open } = useEntryView(remark);
  return <Row label={word(remark.notice)} onPress={open} />;
}

export default function RemarksGroup() {
  const { t } = useTranslation();
  const { workspace } = useRuntime();
  const { tellFailure } = useNotices();
  const remarks = useSelector(selectRemarks);
  if (remarks.length === 0) return null;

  return (
    <Group caption={t('sync.remarks')}>
      {remarks.map(remark => (
        <RemarkRow key={remark.id} remark={remark} />
      ))}
      <Row
        icon={mdiCheck}
        ink="accent"
        label={t('sync.remarksRead')}
        onPress={() =>
          workspace().outbox.remarks.remove(remarks).catch(tellFailure)
        }
      />
    </Group>
  );
}
