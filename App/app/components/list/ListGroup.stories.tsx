import { useTranslation } from 'react-i18next';

import Row from '../Row';
import ListGroup from './ListGroup';

export default { component: ListGroup };

function Deals({ numbers }: { numbers?: number[] }) {
  const { t } = useTranslation();
  return (
    <ListGroup
      caption={t('deals.title')}
      list={{
        key: '',
        data: numbers,
        firstPage: numbers,
        failure: numbers ? undefined : { code: 'server_fault' },
        hasMore: Boolean(numbers),
        loadMore() {},
        retry() {},
      }}
      renderRow={number => (
        <Row
          key={number}
          label={t('deals.numbered', { number })}
          onPress={() => {}}
        />
      )}
    />
  );
}

export function WithMore() {
  return <Deals numbers={[214, 198, 171]} />;
}

export function Failed() {
  return <Deals />;
}
