import { useTranslation } from 'react-i18next';

import {
  mdiCheckCircleOutline,
  mdiEyeOutline,
  mdiStopCircleOutline,
} from '@mdi/js';

import type { Import } from '@unbolt/data/imports/schema';
import { hasAllRows } from '@unbolt/data/imports/state';

import Banner from '@app/components/Banner';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import ProgressRow from '@app/components/ProgressRow';
import type { Failure } from '@app/data/Failure';

/** Where an import stands, in a sentence or as a bar. */
export default function ImportState({ record }: { record: Import }) {
  const { t } = useTranslation();
  const { status, tally, totalRows, startedAt, photosFetched, photosFailed } =
    record;
  const isExpired = !startedAt && !record.hasFile;
  const outOf = (done: number, total: number) =>
    t('imports.outOf', { done, total });

  if (status === 'checking' || status === 'running') {
    return (
      <Group footer={startedAt ? t('imports.canLeave') : undefined}>
        <ProgressRow
          label={t(`imports.${status}`)}
          value={totalRows && outOf(tally.rows, totalRows)}
          share={totalRows ? tally.rows / totalRows : 0}
        />
      </Group>
    );
  }
  if (isExpired) return <Banner tone="secondary" text={t('imports.expired')} />;
  return (
    <>
      <FailureBanner
        failure={(record.failure ?? undefined) as Failure | undefined}
      />
      {status === 'ready' && (
        <Banner
          tone="accent"
          icon={mdiEyeOutline}
          text={t('imports.isPreview')}
        />
      )}
      {status === 'cancelled' && (
        <Banner
          tone="secondary"
          icon={mdiStopCircleOutline}
          text={t(startedAt ? 'imports.stopped' : 'imports.checkStopped')}
        />
      )}
      {(status === 'fetching' || status === 'done') && (
        <Banner
          tone={tally.refused > 0 ? 'waiting' : 'good'}
          icon={mdiCheckCircleOutline}
          text={
            tally.refused > 0
              ? t('imports.doneBut', { count: tally.refused })
              : t('imports.done')
          }
        />
      )}
      {hasAllRows(record) && tally.photos > 0 && (
        <Group
          footer={status === 'fetching' ? t('imports.canLeave') : undefined}
        >
          <ProgressRow
            label={t('imports.photosFetched')}
            detail={
              photosFailed > 0
                ? t('imports.photosFailed', { count: photosFailed })
                : undefined
            }
            value={outOf(photosFetched, tally.photos)}
            share={
              status === 'fetching'
                ? (photosFetched + photosFailed) / tally.photos
                : undefined
            }
          />
        </Group>
      )}
    </>
  );
}
