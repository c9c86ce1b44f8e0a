import { useState } from 'react';

import { type Binding, Unreadable } from '@app/hooks/useForm';

import TextField, { type FieldLook } from './TextField';

interface Props<Value> extends FieldLook, Binding<Value> {
  parse(text: string): Value | Unreadable;
  format(value: Value): string;
}

/** Keeps the text as it is typed, and gives the form the value that it spells. */
export default function ParsedField<Value>({
  parse,
  format,
  value,
  onChange,
  onBlur,
  ...field
}: Props<Value>) {
  const [typed, setTyped] = useState<{ text: string; value: unknown }>();
  return (
    <TextField
      {...field}
      value={typed && typed.value === value ? typed.text : format(value)}
      onChange={text => {
        const parsed = parse(text);
        setTyped({ text, value: parsed });
        onChange(parsed as Value);
      }}
      onBlur={() => {
        if (!(value instanceof Unreadable)) setTyped(undefined);
        onBlur?.();
      }}
    />
  );
}
