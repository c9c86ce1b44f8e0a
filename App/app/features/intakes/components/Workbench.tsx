import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiStarCircleOutline } from '@mdi/js';

import { pointsFor } from '@unbolt/data/intakes/points';
import type { IntakeSummary } from '@unbolt/data/intakes/routes';
import { newId } from '@unbolt/data/records/record';

import Banner from '@app/components/Banner';
import FailureBanner from '@app/components/FailureBanner';
import Page from '@app/components/page/Page';
import { type Failure, failureOf } from '@app/data/Failure';
import { useDevice } from '@app/device/Device';
import { partTitle } from '@app/features/items/partTitle';

import type { Draft } from '../Draft';
import { useDonorParts } from '../hooks/useDonorParts';
import { useDrafts } from '../hooks/useDrafts';
import { useTakeIn } from '../hooks/useTakeIn';
import PartPage from './PartPage';

/** Part after part. Save shows the next form at once, and queues the last behind it. */
export default function Workbench({ intake }: { intake: IntakeSummary }) {
  const { t } = useTranslation();
  const { buzz } = useDevice();
  const donor = useDonorParts(intake);
  const drafts = useDrafts(intake);
  const takeIn = useTakeIn(intake);
  const [last, setLast] = useState<{ part: Draft; failure?: Failure }>();

  async function save(draft: Draft) {
    const part = { ...draft, itemId: draft.itemId ?? newId() };
    const kept = drafts.keep(part);
    drafts.moveOn(part);
    setLast({ part });
    buzz('good');
    try {
      await Promise.all([kept, takeIn(part.itemId, part)]);
      await drafts.forget(part);
    } catch (error) {
      drafts.bringBack(part);
      setLast({ part, failure: failureOf(error) });
      buzz('bad');
    }
  }

  function clear(draft: Draft) {
    drafts.moveOn(draft);
    setLast(undefined);
    return drafts.forget(draft);
  }

  const news = last?.failure ? (
    <FailureBanner failure={last.failure} />
  ) : (
    last && (
      <Banner
        tone="good"
        icon={mdiStarCircleOutline}
        title={t('intakes.earned', {
          count: pointsFor({ deleted: false, photos: last.part.shots }),
        })}
        text={partTitle(last.part, t)}
      />
    )
  );

  return drafts.open ? (
    <PartPage
      key={drafts.open.key}
      intake={intake}
      donor={donor}
      draft={drafts.open}
      news={news}
      onChange={drafts.keep}
      onSave={save}
      onClear={clear}
    />
  ) : (
    <Page title="" />
  );
}
