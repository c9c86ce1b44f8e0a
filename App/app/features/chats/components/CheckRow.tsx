import { mdiCheckboxBlankOutline } from '@mdi/js';

import Icon from '@app/components/Icon';
import Row, { type RowProps } from '@app/components/Row';
import type { Binding } from '@app/hooks/useForm';

import { toggled } from '../toggled';

interface Props extends Pick<RowProps, 'label' | 'detail' | 'leading'> {
  id: string;
  /** The form's list of chosen ids. */
  field: Binding<string[]>;
}

export default function CheckRow({ id, field, ...row }: Props) {
  const isChecked = field.value.includes(id);
  return (
    <Row
      {...row}
      isChecked={isChecked}
      mark={!isChecked && <Icon path={mdiCheckboxBlankOutline} size={22} />}
      onPress={() => field.onChange(toggled(field.value, id))}
    />
  );
}
