import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Row, { type RowProps } from '../Row';
import FieldError from './FieldError';

/** A value that is picked on another screen or from a menu, never typed. */
export default function PickerField({
  error,
  value,
  ...row
}: RowProps & { error?: string }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row
        {...row}
        value={value ?? t('common.notSet')}
        isCode={row.isCode && Boolean(value)}
      />
      <FieldError error={error} />
    </View>
  );
}
