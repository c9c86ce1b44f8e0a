import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { dialledAs } from '@unbolt/data/customers/dialling';

import { useNotices } from '@app/data/hooks/useNotices';

/** Hands a number, as it was typed, to the device's dialler. */
export function useDial() {
  const { t } = useTranslation();
  const { tell } = useNotices();
  return (typed: string) => {
    const phone = dialledAs(typed);
    return Linking.openURL(`tel:${phone}`).catch(() =>
      tell(t('calls.cannotDial', { phone })),
    );
  };
}
