import { useTranslation } from 'react-i18next';

import type { Entry } from '@app/data/outbox/entries';

/** For `flatMap`: a field's label on the form that the entry came from, if it has one. */
export function useFieldLabel({ name }: Entry) {
  const { t } = useTranslation();
  const labels: Partial<Record<Entry['name'], Record<string, string>>> = {
    saveItem: t('items.fields', { returnObjects: true }),
    saveDonor: t('donors.fields', { returnObjects: true }),
  };
  return (field: string) => labels[name]?.[field] ?? [];
}
