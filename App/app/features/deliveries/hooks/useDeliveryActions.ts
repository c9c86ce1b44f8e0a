import { useTranslation } from 'react-i18next';

import { mdiCheck, mdiContentCopy } from '@mdi/js';

import {
  type Delivery,
  type DeliveryStatus,
  deliveryStatuses,
} from '@unbolt/data/deliveries/schema';
import { nextStatus } from '@unbolt/data/deliveries/steps';

import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useDevice } from '@app/device/Device';

export function useDeliveryActions() {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const { choose } = useChoiceMenu();
  const { tell, tellFailure } = useNotices();
  const command = useCommand('setDeliveryStatus');
  const isDisabled = !useIsOnline() || command.isRunning;

  return ({ id, status: current, tracking }: Delivery) => {
    const setStatus = (status: DeliveryStatus) =>
      command.run({ id, status }).catch(tellFailure);
    const next = nextStatus({ status: current });
    return {
      advance: next && {
        label: t(`deliveries.mark.${next}`),
        icon: mdiCheck,
        isPrimary: true,
        isDisabled,
        onPress: () => setStatus(next),
      },
      changeStatus: {
        label: t('deliveries.setStatus'),
        isDisabled,
        onPress: choose({
          options: optionsOf(deliveryStatuses, status =>
            t(`deliveries.status.${status}`),
          ),
          value: current,
          onChange: setStatus,
        }),
      },
      copy: tracking !== '' && {
        label: t('deliveries.copy'),
        icon: mdiContentCopy,
        onPress: () =>
          clipboard
            .copyText(tracking)
            .then(() => tell(t('deliveries.copied')), tellFailure),
      },
    };
  };
}
