import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { mdiCheckCircleOutline } from '@mdi/js';

import Badge from '@app/components/Badge';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import type { Failure } from '@app/data/Failure';
import { byCard } from '@app/data/photos/edits';
import { useRuntime } from '@app/data/Runtime';
import { useCan } from '@app/data/session/member';
import { selectSync } from '@app/data/syncStatus';
import UnsentPhotosRow from '@app/features/photos/components/UnsentPhotosRow';
import { useFormat } from '@app/hooks/useFormat';

import CopyGroup from '../components/CopyGroup';
import DeviceBanners from '../components/DeviceBanners';
import EntryRow from '../components/EntryRow';
import RemarksGroup from '../components/RemarksGroup';

const MAX_LISTED = 50;

export default function SyncScreen() {
  const { t } = useTranslation();
  const { workspace } = useRuntime();
  const format = useFormat();
  const isOnline = useIsOnline();
  const hasStock = useCan('stock.read');
  const { unsent, photoEdits, syncedAt } = useSelector(selectSync);

  function rowsWhere(isListed: (write: { refusal?: Failure }) => unknown) {
    const rows = [
      ...unsent
        .filter(isListed)
        .map(entry => <EntryRow key={entry.id} entry={entry} />),
      ...Array.from(byCard(photoEdits.filter(isListed)), ([id, edits]) => (
        <UnsentPhotosRow key={id} edits={edits} />
      )),
    ];
    const total = rows.length - MAX_LISTED;
    const more = (
      <Row key="more" label={t('sync.more', { total })} ink="secondary" />
    );
    return total > 0 ? [...rows.slice(0, MAX_LISTED), more] : rows;
  }
  const refused = rowsWhere(write => write.refusal);
  const waiting = rowsWhere(write => !write.refusal);

  return (
    <Page title={t('sync.title')}>
      <DeviceBanners />
      <Group caption={t('sync.needsAttention')}>{refused}</Group>
      <RemarksGroup />
      <Columns>
        <>
          <Group caption={t('sync.server')}>
            <Row
              label={t('sync.connection')}
              trailing={
                <Badge
                  tone={isOnline ? 'good' : 'waiting'}
                  label={t(isOnline ? 'sync.online' : 'sync.offline')}
                />
              }
            />
            <Row
              label={t('sync.lastSync')}
              value={syncedAt ? format.moment(syncedAt) : t('sync.never')}
            />
            <Row
              label={t('sync.syncNow')}
              ink="accent"
              onPress={() => workspace().syncNow()}
            />
          </Group>
          {hasStock && <CopyGroup />}
        </>
        <>
          <Group
            caption={t('sync.waiting')}
            footer={
              waiting.length > 0
                ? t(refused.length > 0 ? 'sync.heldHint' : 'sync.waitingHint')
                : undefined
            }
          >
            {waiting}
            {waiting.length === 0 && (
              <Row
                icon={mdiCheckCircleOutline}
                label={t('sync.nothingWaits')}
              />
            )}
          </Group>
        </>
      </Columns>
    </Page>
  );
}
