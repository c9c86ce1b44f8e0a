import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiContentCopy, mdiOpenInNew } from '@mdi/js';

import type { Action } from '@app/components/Action';
import { useNotices } from '@app/data/hooks/useNotices';
import { useDevice } from '@app/device/Device';

export function useLinkActions() {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { tell, tellFailure } = useNotices();
  return (url: string): Action[] => [
    {
      label: t('storefront.link.copy'),
      icon: mdiContentCopy,
      onPress: () =>
        clipboard
          .copyText(url)
          .then(() => tell(t('storefront.link.copied')), tellFailure),
    },
    {
      label: t('storefront.link.open'),
      icon: mdiOpenInNew,
      onPress: () => Linking.openURL(url).catch(tellFailure),
    },
  ];
}
