import { useTranslation } from 'react-i18next';

import { mdiMenuDown } from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';

import type { Actions } from '@app/components/Action';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import type { StockFilter } from '@app/features/search/stockFilter';
import { useAsk } from '@app/hooks/useAsk';

import { useItemOptions } from './useItemOptions';

/** The filters that a desk has room to show beside the list. */
export function useFilterChips(
  filter: StockFilter,
  change: (patch: StockFilter) => void,
): Actions {
  const { t } = useTranslation();
  const ask = useAsk();
  const { filterChip } = useChoiceMenu();
  const options = useItemOptions();
  const hasDonors = useCan('donors.read');
  const { donorId, noShelf } = filter;
  const donor = useRead(
    'getDonor',
    donorId && hasDonors ? { id: donorId } : null,
  ).data;

  return [
    hasDonors && {
      label: donor ? carTitle(donor) : t('search.filters.car'),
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
    {
      label: t('search.filters.noShelf'),
      isChecked: noShelf,
      onPress: () => change({ noShelf: noShelf ? undefined : true }),
    },
  ];
}
