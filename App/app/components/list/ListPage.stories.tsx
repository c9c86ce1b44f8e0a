import { useTranslation } from 'react-i18next';

import { mdiCarDoor, mdiViewGridOutline } from '@mdi/js';

import type { List } from '@app/data/hooks/useList';
import { useFormat } from '@app/hooks/useFormat';
import { useSelection } from '@app/hooks/useSelection';

import Badge from '../Badge';
import Thumbnail from '../Thumbnail';
import ListPage from './ListPage';
import Summary from './Summary';
import TitleCell from './TitleCell';

export default { component: ListPage, parameters: { isScreen: true } };

const parts = [
  { article: 'A1042', name: 'Headlight', car: 'Toyota Camry', price: 850_000 },
  { article: 'A1043', name: 'Front door', car: 'Honda Fit', price: 1_200_000 },
  { article: 'A1044', name: 'Mirror', car: 'Nissan X-Trail', price: 320_000 },
];
type Part = (typeof parts)[number];

function PartSummary({ row }: { row: Part }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Summary
      picture={<Thumbnail icon={mdiCarDoor} />}
      title={row.name}
      detail={row.car}
      codes={row.article}
      amount={money(row.price)}
      badges={<Badge tone="good" label={t('items.status.in_stock')} />}
    />
  );
}

function Parts({ data, failure }: Partial<List<Part>>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <ListPage
      bar={{ title: t('items.stock') }}
      list={{
        key: '',
        data,
        failure,
        hasMore: false,
        loadMore() {},
        retry() {},
      }}
      keyOf={part => part.article}
      summary={PartSummary}
      columns={[
        {
          title: t('items.part'),
          render: part => <TitleCell title={part.name} detail={part.car} />,
        },
        {
          title: t('items.fields.article'),
          width: 120,
          isCode: true,
          render: part => part.article,
        },
        {
          title: t('items.fields.price'),
          width: 120,
          isNumber: true,
          render: part => money(part.price),
        },
      ]}
      selection={useSelection('')}
      empty={{
        icon: mdiViewGridOutline,
        title: t('items.empty'),
        hint: t('items.emptyHint'),
      }}
      menuFor={() => [{ label: t('deals.reserve'), onPress() {} }]}
      onOpen={() => {}}
    />
  );
}

/** From 1024 px the rows become a table. */
export function Filled() {
  return <Parts data={parts} />;
}

export function Empty() {
  return <Parts data={[]} />;
}

export function Loading() {
  return <Parts />;
}

export function Offline() {
  return <Parts failure={{ code: 'offline' }} />;
}
