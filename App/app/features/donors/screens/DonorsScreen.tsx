import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiCarOutline, mdiCarSide, mdiPlus } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { Donor } from '@unbolt/data/donors/schema';

import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import SearchField from '@app/components/SearchField';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useImportAction } from '@app/features/imports/hooks/useImportAction';
import CardThumbnail from '@app/features/photos/components/CardThumbnail';
import QueuedBadge from '@app/features/sync/components/QueuedBadge';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useSearchText } from '@app/hooks/useSearchText';

import DonorSummary from '../components/DonorSummary';
import DonorCardScreen from './DonorCardScreen';

export default function DonorsScreen({ open }: { open?: string }) {
  const { t } = useTranslation();
  const importing = useImportAction();
  const ask = useAsk();
  const pane = useDetailPane('Donor', open);
  const [q, searchField] = useSearchText();
  const donors = useList('listDonors', { q });
  const count = useRead('countDonors', { q }).data?.count;
  const newDonor = useCan('donors.edit') && {
    label: t('donors.new'),
    icon: mdiPlus,
    isPrimary: true,
    async onPress() {
      const donor = await ask('DonorEditor', {});
      if (donor) pane.open(donor.id);
    },
  };

  const columns = useMemo(
    (): Column<Donor>[] => [
      {
        title: t('donors.numberColumn'),
        width: 76,
        isCode: true,
        render: donor => donor.number,
      },
      {
        title: t('donors.car'),
        render: donor => (
          <TitleCell
            picture={<CardThumbnail card={donor} icon={mdiCarSide} size={40} />}
            title={carTitle(donor)}
            mark={<QueuedBadge id={donor.id} />}
            detail={[donor.body, donor.engine].filter(Boolean).join(' · ')}
          />
        ),
      },
      {
        title: t('donors.fields.color'),
        width: 160,
        needsWidth: 900,
        render: donor => donor.color,
      },
      {
        title: t('donors.fields.plate'),
        width: 130,
        needsWidth: 680,
        isCode: true,
        render: donor => donor.plate,
      },
      {
        title: t('donors.fields.vin'),
        width: 180,
        needsWidth: 520,
        isCode: true,
        render: donor => donor.vin,
      },
    ],
    [t],
  );

  return (
    <SplitListPage
      pane={pane}
      card={DonorCardScreen}
      bar={{
        title: t('donors.title'),
        subtitle: count ? t('donors.count', { count }) : undefined,
        actions: [importing, newDonor],
      }}
      list={donors}
      keyOf={donor => donor.id}
      columns={columns}
      summary={DonorSummary}
      empty={{
        icon: mdiCarOutline,
        title: t(q ? 'search.nothing' : 'donors.empty'),
        hint: t(q ? 'search.fewerWordsHint' : 'donors.emptyHint'),
        actions: [newDonor],
      }}
    >
      <SearchField placeholder={t('donors.search')} {...searchField} />
    </SplitListPage>
  );
}
