import { useTranslation } from 'react-i18next';

import { mdiClose, mdiMenuDown } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';

import type { Actions } from '@app/components/Action';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { type StockFilter, stockGaps } from '@app/features/search/stockFilter';
import { useAsk } from '@app/hooks/useAsk';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { useItemOptions } from './useItemOptions';

/** The filters that a desk has room for, and a way out of those that only a link sets. */
export function useFilterChips(
  filter: StockFilter,
  change: (patch: StockFilter) => void,
): Actions {
  const { t } = useTranslation();
  const ask = useAsk();
  const { filterChip } = useChoiceMenu();
  const options = useItemOptions();
  const hasDonors = useCan('donors.read');
  const isDesk = useIsDesk();
  const { dayOf } = useFormat();
  const { donorId, shelfId, addedFrom, addedBefore } = filter;
  const shelf = useRead('getShelf', shelfId ? { id: shelfId } : null).data;
  const donor = useRead(
    'getDonor',
    donorId && hasDonors ? { id: donorId } : null,
  ).data;

  const car = donor ? carTitle(donor) : t('search.filters.car');
  const removable = (label: string, ...fields: (keyof StockFilter)[]) =>
    fields.some(field => filter[field]) && {
      label,
      icon: mdiClose,
      isChecked: true,
      onPress: () =>
        change(Object.fromEntries(fields.map(field => [field, undefined]))),
    };

  function added() {
    const from = addedFrom && dayOf(addedFrom);
    const to =
      addedBefore && dayOf(new Date(Date.parse(addedBefore) - 1).toISOString());
    if (!to) return t('search.added.from', { from });
    if (!from) return t('search.added.to', { to });
    return t(from === to ? 'search.added.on' : 'search.added.between', {
      from,
      to,
    });
  }

  const linked = [
    removable(t('search.filters.inYard'), 'inYard'),
    removable(added(), 'addedFrom', 'addedBefore'),
    removable(t('warehouses.shelf', { code: shelf?.code ?? '…' }), 'shelfId'),
  ];
  if (!isDesk) return [removable(car, 'donorId'), ...linked];

  return [
    hasDonors && {
      label: car,
      icon: mdiMenuDown,
      isChecked: Boolean(donorId),
      async onPress() {
        const picked = await ask('DonorPicker', {
          chosenId: donorId,
          isFilter: true,
        });
        if (picked !== undefined) change({ donorId: picked?.id });
      },
    },
    ...(['warehouseId', 'status', 'side'] as const).map(field =>
      filterChip<string>(t(`items.fields.${field}`), {
        options: options[field],
        value: filter[field],
        onChange: value => change({ [field]: value }),
      }),
    ),
    ...stockGaps.map(gap => ({
      label: t(`search.filters.${gap}`),
      isChecked: filter[gap],
      onPress: () => change({ [gap]: filter[gap] ? undefined : true }),
    })),
    ...linked,
  ];
}
