import { type Binding, Unreadable } from '@app/hooks/useForm';

import ParsedField from './ParsedField';
import type { FieldLook } from './TextField';

function parseWholeNumber(text: string) {
  const digits = text.replace(/\s/g, '');
  if (!digits) return null;
  return /^-?\d{1,15}$/.test(digits)
    ? Number(digits)
    : new Unreadable('not_whole_number');
}

export default function NumberField(field: FieldLook & Binding<number | null>) {
  return (
    <ParsedField<number | null>
      inputMode="numeric"
      {...field}
      format={number => String(number ?? '')}
      parse={parseWholeNumber}
    />
  );
}
