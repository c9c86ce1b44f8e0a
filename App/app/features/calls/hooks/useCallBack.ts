import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiPhoneOutline } from '@mdi/js';

import { awaitsCallback } from '@unbolt/data/calls/callbacks';
import type { Call } from '@unbolt/data/calls/schema';
import { dialledAs } from '@unbolt/data/customers/dialling';

import type { Actions } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useDial } from '@app/features/customers/hooks/useDial';

/** Dialling a call's number, and noting a callback that no phone system saw. */
export function useCallBack() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dial = useDial();
  const isOnline = useIsOnline();

  return (call: Call, customerPhone = ''): Actions => {
    const phone = dialledAs(call.phone) || dialledAs(customerPhone);
    return [
      phone !== '' && {
        label: t(
          call.direction === 'in' ? 'calls.callBack' : 'calls.callAgain',
        ),
        icon: mdiPhoneOutline,
        isPrimary: true,
        onPress: () => dial(phone),
      },
      awaitsCallback(call) && {
        label: t('calls.logCallback'),
        isDisabled: !isOnline,
        onPress: () => navigate('CallEditor', { returning: call.id }),
      },
    ];
  };
}
