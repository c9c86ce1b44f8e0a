import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sides } from '@unbolt/data/items/schema';

import Group from '../Group';
import { optionsOf } from '../prompts/useChoiceMenu';
import ChoiceField from './ChoiceField';

export default { component: ChoiceField };

export function Optional() {
  const { t } = useTranslation();
  const [value, onChange] = useState<string | null>(null);
  return (
    <Group>
      <ChoiceField
        none
        label={t('items.fields.side')}
        options={optionsOf(sides, side => t(`items.side.${side}`))}
        value={value}
        onChange={onChange}
      />
    </Group>
  );
}
