import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '@app/components/list/ListGroup';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';

import CallSummary from './CallSummary';

/** A customer's latest calls. With none it shows nothing. */
export default function CustomerCalls({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListGroup
      caption={t('calls.title')}
      list={useList('listCalls', { customerId, limit: 5 })}
      renderRow={call => (
        <Touchable
          key={call.id}
          onPress={() => navigate('Call', { id: call.id })}
        >
          <CallSummary row={call} isCallerKnown />
        </Touchable>
      )}
    />
  );
}
