import { useTranslation } from 'react-i18next';

import {
  mdiAccountGroupOutline,
  mdiCarOutline,
  mdiFileTableOutline,
  mdiViewGridOutline,
} from '@mdi/js';

import { importSubjects } from '@unbolt/data/imports/schema';
import { MAX_IMPORT_MB, MAX_IMPORT_ROWS } from '@unbolt/data/imports/table';

import EmptyState from '@app/components/EmptyState';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import ListGroup from '@app/components/list/ListGroup';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import ProgressRow from '@app/components/ProgressRow';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useList } from '@app/data/hooks/useList';
import { useIsDesk } from '@app/hooks/useIsDesk';

import ImportRow from '../components/ImportRow';
import { useUpload } from '../hooks/useUpload';

const icons = {
  items: mdiViewGridOutline,
  donors: mdiCarOutline,
  customers: mdiAccountGroupOutline,
};

export default function ImportsScreen() {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const isDesk = useIsDesk();
  const imports = useList('listImports', { limit: 10 });
  const { failure, sending, canDrop, choose, cancel } = useUpload();
  const limits = {
    size: MAX_IMPORT_MB,
    rows: MAX_IMPORT_ROWS.toLocaleString(i18n.language),
  };

  return (
    <Page title={t('imports.title')}>
      <FailureBanner failure={failure} />
      <Columns>
        <>
          {sending ? (
            <Group>
              <ProgressRow
                label={sending.fileName}
                detail={t('imports.sending')}
                value={`${Math.round(sending.share * 100)}%`}
                share={sending.share}
              />
              <Row label={t('common.cancel')} ink="accent" onPress={cancel} />
            </Group>
          ) : (
            <Group footer={t('imports.limits', limits)}>
              <EmptyState
                icon={mdiFileTableOutline}
                title={t(
                  canDrop && isDesk ? 'imports.dropHere' : 'imports.bringIn',
                )}
                hint={t(
                  isOnline ? 'imports.previewFirst' : 'imports.needsConnection',
                )}
                actions={[
                  {
                    label: t('imports.choose'),
                    isPrimary: true,
                    isDisabled: !isOnline,
                    onPress: choose,
                  },
                ]}
              />
            </Group>
          )}
          <ListGroup
            caption={t('imports.earlier')}
            list={imports}
            renderRow={record => <ImportRow key={record.id} record={record} />}
          />
        </>
        <>
          <Group caption={t('imports.what')} footer={t('imports.againHint')}>
            {importSubjects.map(subject => (
              <Row
                key={subject}
                icon={icons[subject]}
                label={t(`imports.subjects.${subject}`)}
                detail={t(`imports.subjectHints.${subject}`)}
              />
            ))}
          </Group>
        </>
      </Columns>
    </Page>
  );
}
