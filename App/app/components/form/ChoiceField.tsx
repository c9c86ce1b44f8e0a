import { useTranslation } from 'react-i18next';

import { mdiUnfoldMoreHorizontal } from '@mdi/js';

import type { Binding } from '@app/hooks/useForm';

import Icon from '../Icon';
import { type Option, useChoiceMenu } from '../prompts/useChoiceMenu';
import PickerField from './PickerField';

interface Props<Value> extends Binding<Value> {
  label: string;
  options: readonly Option<NoInfer<Value>>[];
  /** Offers `null` too, under this label or as "Not set". */
  none?: string | true;
}

export default function ChoiceField<Value>({
  label,
  none,
  error,
  value,
  onChange,
  ...props
}: Props<Value>) {
  const { t } = useTranslation();
  const { choose } = useChoiceMenu();
  const nothing = {
    value: null as Value,
    label: none === true ? t('common.notSet') : (none ?? ''),
  };
  const options = none ? [nothing, ...props.options] : props.options;
  return (
    <PickerField
      label={label}
      error={error}
      value={options.find(option => option.value === value)?.label}
      trailing={<Icon path={mdiUnfoldMoreHorizontal} size={18} />}
      onPress={choose({ options, value, onChange })}
    />
  );
}
