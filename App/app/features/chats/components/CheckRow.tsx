import Row, { type RowProps } from '@app/components/Row';
import type { Binding } from '@app/hooks/useForm';

import { toggled } from '../toggled';

interface Props extends Pick<RowProps, 'label' | 'detail' | 'leading'> {
  id: string;
  /** The form's list of chosen ids. */
  field: Binding<string[]>;
}

export default function CheckRow({ id, field, ...row }: Props) {
  return (
    <Row
      {...row}
      isChecked={field.value.includes(id)}
      onPress={() => field.onChange(toggled(field.value, id))}
    />
  );
}
