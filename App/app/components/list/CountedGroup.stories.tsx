import { useTranslation } from 'react-i18next';

import Row from '../Row';
import CountedGroup from './CountedGroup';

export default { component: CountedGroup };

export function WithMore() {
  const { t } = useTranslation();
  return (
    <CountedGroup
      caption={t('stocktakes.scanned')}
      lines={['A100', 'A104', 'A117', 'A230', 'A231']}
      first={3}
      renderLine={article => <Row key={article} label={article} />}
    />
  );
}
