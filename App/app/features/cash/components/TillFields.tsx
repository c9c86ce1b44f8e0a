import { useTranslation } from 'react-i18next';

import { type CashMethod, cashMethods } from '@unbolt/data/cash/schema';

import ChoiceField from '@app/components/form/ChoiceField';
import SegmentedField from '@app/components/form/SegmentedField';
import Group from '@app/components/Group';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import type { Binding } from '@app/hooks/useForm';

import { useDesks } from '../hooks/useDesks';

interface Props {
  method: Binding<CashMethod>;
  /** Left unset, the server takes the first desk, which is the one shown. */
  desk: Binding<string | undefined>;
}

/** How money changes hands. It stands alone or among the rows of a group. */
export default function TillFields({ method, desk }: Props) {
  const { t } = useTranslation();
  const desks = useDesks().filter(
    ({ id, archived }) => !archived || id === desk.value,
  );
  return (
    <Group>
      <SegmentedField
        label={t('cash.method')}
        options={optionsOf(cashMethods, value =>
          t(`cash.shortMethods.${value}`),
        )}
        {...method}
      />
      {desks.length > 1 && (
        <ChoiceField
          label={t('cash.desk')}
          options={desks.map(({ id, name }) => ({ value: id, label: name }))}
          {...desk}
          value={desk.value ?? desks[0]?.id}
        />
      )}
    </Group>
  );
}
