import { useTranslation } from 'react-i18next';

import { useFormat } from '@app/hooks/useFormat';

import Figures from './Figures';

export default { component: Figures };

export function LoadedAndLoading() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Figures
      figures={[
        {
          label: t('home.revenue'),
          value: money(4_850_000),
          detail: t('items.count', { count: 9 }),
          ink: 'good',
          onPress() {},
        },
        { label: t('home.deals'), value: 7 },
        { label: t('home.newItems'), value: undefined },
      ]}
    />
  );
}
