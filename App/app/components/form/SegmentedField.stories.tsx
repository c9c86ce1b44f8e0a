import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cashMethods } from '@unbolt/data/cash/schema';

import Group from '../Group';
import { optionsOf } from '../prompts/useChoiceMenu';
import SegmentedField from './SegmentedField';

export default { component: SegmentedField };

export function EqualAndFitted() {
  const { t } = useTranslation();
  const [value, onChange] = useState('cash');
  const field = {
    label: t('cash.method'),
    options: optionsOf(cashMethods, method => t(`cash.methods.${method}`)),
    value,
    onChange,
  };
  return (
    <Group>
      <SegmentedField {...field} />
      <SegmentedField {...field} isFitted />
    </Group>
  );
}
