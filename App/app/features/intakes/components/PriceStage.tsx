import { useTranslation } from 'react-i18next';

import MoneyField from '@app/components/form/MoneyField';
import Group from '@app/components/Group';
import { useIsWide } from '@app/components/page/exit';
import Row from '@app/components/Row';
import { useFormat } from '@app/hooks/useFormat';

import type { PartForm } from '../hooks/usePartForm';

export default function PriceStage({ form }: { form: PartForm }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const isWide = useIsWide();
  const field = form.field('price');

  return (
    <Group caption={isWide ? t('intakes.stages.price') : undefined}>
      <MoneyField label={t('items.fields.price')} {...field} />
      {(['askedPrice', 'soldPrice'] as const).map(kind => {
        const price = form.precedent?.[kind];
        return price ? (
          <Row
            key={kind}
            label={t(`intakes.${kind}`)}
            value={money(price)}
            isChecked={false}
            onPress={() => field.onChange(price)}
          />
        ) : null;
      })}
    </Group>
  );
}
