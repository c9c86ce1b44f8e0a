import { memo } from 'react';

import { formatMoney, parseMoney } from '@unbolt/data/money';

import { type Binding, Unreadable } from '@app/hooks/useForm';
import { useFormat } from '@app/hooks/useFormat';

import Text from '../Text';
import ParsedField from './ParsedField';
import type { FieldLook } from './TextField';

interface Props extends FieldLook, Binding<number | undefined> {
  /** An empty field is no amount at all, and not zero. */
  isOptional?: boolean;
}

function MoneyField({ isOptional, ...field }: Props) {
  const { currencySign } = useFormat();
  const empty = isOptional ? undefined : 0;
  return (
    <ParsedField<number | undefined>
      inputMode="decimal"
      placeholder="0"
      trailing={<Text ink="secondary">{currencySign}</Text>}
      {...field}
      format={amount =>
        amount === undefined || amount === empty ? '' : formatMoney(amount)
      }
      parse={text => {
        const amount = text.trim()
          ? parseMoney(text.replace(currencySign, ''))
          : empty;
        return typeof amount === 'string' ? new Unreadable(amount) : amount;
      }}
    />
  );
}

export default memo(MoneyField);
