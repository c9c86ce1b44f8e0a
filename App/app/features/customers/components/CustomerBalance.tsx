import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@unbolt/data/customers/schema';

import ButtonRow from '@app/components/ButtonRow';
import Figures from '@app/components/Figures';
import { useIsOnline } from '@app/data/connectivity';
import { useFormat } from '@app/hooks/useFormat';
import type { Attempt } from '@app/hooks/useRefusal';

interface Props {
  customer: Customer;
  attempt: Attempt;
}

const commands = ['topUpBalance', 'withdrawBalance'] as const;

export default function CustomerBalance({
  customer: { id, balance, archived },
  attempt,
}: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useFormat();
  const isOnline = useIsOnline();
  const moves = commands.map(command => ({
    label: t(`customers.${command}.action`),
    isDisabled: !isOnline || (command === 'withdrawBalance' && balance === 0),
    onPress: () => attempt(() => navigate('BalanceMove', { id, command })),
  }));
  return (
    <>
      <Figures
        figures={[{ label: t('customers.balance'), value: money(balance) }]}
      />
      {!archived && <ButtonRow actions={moves} />}
    </>
  );
}
