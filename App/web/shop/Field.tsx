import { useId } from 'react';

import { requestLengths } from '@unbolt/data/storefront/limits';

import { wordRefusal, words } from './locales';
import type { Refusal } from './server';

interface Props {
  name: keyof typeof requestLengths;
  isOptional?: boolean;
  refusal?: Refusal;
}

const completions = { name: 'name', contact: 'tel', comment: 'off' };

export default function Field({ name, isOptional, refusal }: Props) {
  const id = useId();
  const fault = refusal?.problem?.errors?.find(({ field }) => field === name);
  const Input = name === 'comment' ? 'textarea' : 'input';
  return (
    <div className="field">
      <label htmlFor={id}>{words[name]}</label>
      <Input
        id={id}
        name={name}
        maxLength={requestLengths[name]}
        autoComplete={completions[name]}
        placeholder={isOptional ? words.optional : undefined}
        aria-required={!isOptional}
        aria-invalid={Boolean(fault)}
        aria-describedby={fault && `${id}-fault`}
      />
      {fault && (
        <p id={`${id}-fault`} role="alert">
          {wordRefusal(fault.code)}
        </p>
      )}
    </div>
  );
}
