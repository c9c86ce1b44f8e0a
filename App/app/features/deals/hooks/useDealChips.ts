import { useTranslation } from 'react-i18next';

import { mdiClose } from '@mdi/js';

import type { DealFilter } from '@unbolt/data/deals/routes';
import { type Deal, dealStatuses } from '@unbolt/data/deals/schema';
import { carTitle } from '@unbolt/data/donors/car';

import type { Actions } from '@app/components/Action';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useCustomer } from '@app/features/customers/hooks/useCustomer';
import { useFormat } from '@app/hooks/useFormat';

const flags = ['overdue', 'refundDue'] as const;
const states = ['open', ...dealStatuses, 'archived'] as const;

/** These exclude each other, so choosing one clears the rest. */
const anyState: DealFilter = {
  status: undefined,
  archived: undefined,
  open: undefined,
  overdue: undefined,
  refundDue: undefined,
};

/** The states to choose from, then whatever else a link narrowed the list by. */
export function useDealChips(
  filter: DealFilter,
  change: (patch: DealFilter) => void,
  listed: Deal[] = [],
): Actions {
  const { t } = useTranslation();
  const format = useFormat();
  const { filterChip } = useChoiceMenu();
  const { donorId } = filter;
  const customer = useCustomer(filter.customerId);
  const hasDonors = useCan('donors.read');
  const donor = useRead(
    'getDonor',
    donorId && hasDonors ? { id: donorId } : null,
  ).data;

  const narrowedBy = {
    customerId: () => customer?.name ?? t('deals.customer'),
    donorId: () => (donor ? carTitle(donor) : t('deals.filters.donor')),
    clerkId: (id: string) =>
      listed
        .flatMap(deal => [...deal.history, ...deal.undoneSteps])
        .find(step => step.by === id)?.byName ?? t('deals.filters.clerk'),
    issuedOn: (day: string) =>
      t('deals.filters.issuedOn', { day: format.day(day) }),
    from: (day: string) => t('deals.filters.from', { day: format.day(day) }),
    to: (day: string) => t('deals.filters.to', { day: format.day(day) }),
  };

  return [
    filterChip<(typeof states)[number]>(t('deals.columns.status'), {
      options: optionsOf(states, state => t(`deals.status.${state}`)),
      value:
        (['open', 'archived'] as const).find(state => filter[state]) ??
        filter.status,
      onChange: status =>
        change({
          ...anyState,
          ...(status === 'open' || status === 'archived'
            ? { [status]: true }
            : { status }),
        }),
    }),
    ...flags.map(flag => ({
      label: t(`deals.filters.${flag}`),
      isChecked: filter[flag],
      onPress: () =>
        change({ ...anyState, [flag]: !filter[flag] || undefined }),
    })),
    ...Object.entries(narrowedBy).map(([field, labelOf]) => {
      const value = filter[field as keyof typeof narrowedBy];
      return (
        value !== undefined && {
          label: labelOf(value),
          icon: mdiClose,
          isChecked: true,
          onPress: () => change({ [field]: undefined }),
        }
      );
    }),
  ];
}
