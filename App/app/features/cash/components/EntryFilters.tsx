import { useTranslation } from 'react-i18next';

import { cashDirections, cashMethods } from '@unbolt/data/cash/schema';

import type { Action } from '@app/components/Action';
import Chips from '@app/components/Chips';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import { useIsDesk } from '@app/hooks/useIsDesk';

import type { EntryFilter } from '../entryFilter';
import { useDesks } from '../hooks/useDesks';

interface Props {
  periodChip: Action;
  filter: EntryFilter;
  onChange(patch: EntryFilter): void;
}

export default function EntryFilters({ periodChip, filter, onChange }: Props) {
  const { t } = useTranslation();
  const { filterChip } = useChoiceMenu();
  const isDesk = useIsDesk();
  const desks = useDesks();
  return (
    <Chips
      chips={[
        periodChip,
        (desks.length > 1 || filter.deskId !== undefined) &&
          filterChip(t('cash.desk'), {
            options: desks.map(({ id, name }) => ({ value: id, label: name })),
            value: filter.deskId,
            onChange: deskId => onChange({ deskId }),
          }),
        filterChip(t('cash.method'), {
          options: optionsOf(cashMethods, each => t(`cash.methods.${each}`)),
          value: filter.method,
          onChange: method => onChange({ method }),
        }),
        // A phone has room for three chips, and its totals choose the direction too.
        (isDesk || filter.direction !== undefined) &&
          filterChip(t('cash.direction'), {
            options: optionsOf(cashDirections, each =>
              t(`cash.directions.${each}`),
            ),
            value: filter.direction,
            onChange: direction => onChange({ direction }),
          }),
      ]}
    />
  );
}
