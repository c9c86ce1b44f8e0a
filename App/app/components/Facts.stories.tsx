import { useTranslation } from 'react-i18next';

import Facts from './Facts';

export default { component: Facts };

export function OnlyThoseWithValues() {
  const { t } = useTranslation();
  return (
    <Facts
      caption={t('items.numbers')}
      facts={[
        {
          label: t('items.fields.oemNumber'),
          value: '81150-33650',
          isCode: true,
        },
        { label: t('items.fields.maker'), value: 'Koito' },
        { label: t('items.fields.marking'), value: '' },
      ]}
    />
  );
}
