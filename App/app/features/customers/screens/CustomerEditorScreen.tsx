import { useTranslation } from 'react-i18next';

import EditorGate from '@app/components/form/EditorGate';
import { useRead } from '@app/data/hooks/useRead';
import { useAnswer } from '@app/hooks/useAsk';
import type { Routes } from '@app/routes';

import CustomerForm from '../components/CustomerForm';

const PHONE_LIKE = /^[\d\s()+-]+$/;

export default function CustomerEditorScreen({
  id,
  typed = '',
  name,
  phone,
  email,
}: Routes['CustomerEditor']) {
  const { t } = useTranslation();
  const answer = useAnswer('CustomerEditor');
  const read = useRead('getCustomer', id ? { id } : null);
  const title = t(id ? 'customers.edit' : 'customers.new');
  return (
    <EditorGate title={title} awaits={id ? read : undefined}>
      <CustomerForm
        title={title}
        customer={read.data}
        preset={{
          name,
          phone,
          email,
          ...(typed && { [PHONE_LIKE.test(typed) ? 'phone' : 'name']: typed }),
        }}
        onSaved={answer}
      />
    </EditorGate>
  );
}
