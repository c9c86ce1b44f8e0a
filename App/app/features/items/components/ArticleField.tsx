import { useTranslation } from 'react-i18next';

import { articleOnTag } from '@unbolt/data/intakes/blankTag';

import TextField, { type FieldLook } from '@app/components/form/TextField';
import type { Binding } from '@app/hooks/useForm';

type Props = Binding<string | undefined> & Pick<FieldLook, 'onSubmitEditing'>;

/** A new card's article, such as a blank tag's. Left empty, it is given by the server. */
export default function ArticleField({
  value = '',
  onChange,
  ...field
}: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('items.fields.article')}
      placeholder={t('items.articleOnSave')}
      isCode
      value={value}
      onChange={code => onChange(code || undefined)}
      onSubmitEditing={() => value && onChange(articleOnTag(value) ?? value)}
      {...field}
    />
  );
}
