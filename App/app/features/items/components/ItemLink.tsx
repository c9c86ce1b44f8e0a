import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Row from '@app/components/Row';
import Touchable from '@app/components/Touchable';
import { useFailureText } from '@app/components/useFailureText';
import { useRead } from '@app/data/hooks/useRead';

import ItemSummary from './ItemSummary';

/** A live row for an item of which only the id is known. It opens the card. */
export default function ItemLink({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const word = useFailureText();
  const { data: item, failure } = useRead('getItem', { id });
  if (!item)
    return (
      <Row
        label={failure ? word(failure) : t('common.loading')}
        ink="secondary"
      />
    );
  return (
    <Touchable onPress={() => navigation.navigate('Item', { id })}>
      <ItemSummary row={item} />
    </Touchable>
  );
}
