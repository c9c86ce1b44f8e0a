import { useTranslation } from 'react-i18next';

import { useFormat } from '@app/hooks/useFormat';

import Facts from '../Facts';
import FailedScreen from '../FailedScreen';
import Sheet from './Sheet';
import SheetBody from './SheetBody';

export default { component: Sheet, parameters: { isScreen: true } };

export function WithAnAction() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Sheet
      title={t('deals.payTitle', { number: 214 })}
      action={{ label: t('deals.pay'), onPress() {} }}
    >
      <SheetBody>
        <Facts facts={[{ label: t('deals.toPay'), value: money(500_000) }]} />
      </SheetBody>
    </Sheet>
  );
}

export function Crashed() {
  return <FailedScreen failure={{ code: 'unexpected' }} onRetry={() => {}} />;
}
