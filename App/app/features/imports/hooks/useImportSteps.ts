import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Choices, Import } from '@unbolt/data/imports/schema';
import {
  canCheck,
  hasAllRows,
  isAtWork,
  nextStep,
} from '@unbolt/data/imports/state';

import type { Actions } from '@app/components/Action';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRefusal } from '@app/hooks/useRefusal';

const lists = {
  items: 'Stock',
  donors: 'Donors',
  customers: 'Customers',
} as const;

export function useImportSteps(record: Import) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { failure, attempt } = useRefusal();
  const isDisabled = !useIsOnline();
  const checking = useCommand('checkImport');
  const starting = useCommand('startImport');
  const cancelling = useCommand('cancelImport');

  const { id, tally, layout, status } = record;
  const step = nextStep(record);
  const isIdle =
    step === 'start' && tally.created + tally.updated + tally.photos === 0;
  const mayPassAgain =
    status === 'cancelled' || record.failure?.code === 'server_fault';
  const check = (choices: Choices) =>
    attempt(() => checking.run({ id, ...choices }));

  const actions: Actions = [
    layout &&
      hasAllRows(record) && {
        label: t(`imports.open.${layout.subject}`),
        isPrimary: true,
        onPress: () => navigate(lists[layout.subject]),
      },
    step && {
      label: t(isIdle ? 'imports.nothingNew' : `imports.steps.${step}`),
      isPrimary: step !== 'photos',
      isDisabled: isDisabled || isIdle,
      isBusy: starting.isRunning,
      onPress: () => attempt(() => starting.run({ id })),
    },
    isAtWork(record) && {
      label: t(status === 'fetching' ? 'imports.stopPhotos' : 'imports.stop'),
      isDisabled,
      onPress: () => attempt(() => cancelling.run({ id })),
    },
    canCheck(record) &&
      mayPassAgain && {
        label: t('imports.checkAgain'),
        isPrimary: true,
        isDisabled,
        onPress: () => check(record.choices),
      },
    (!step || isIdle) &&
      !isAtWork(record) && {
        label: t('imports.another'),
        onPress: () => navigate('Imports', undefined, { pop: true }),
      },
  ];
  return { failure, actions, check };
}
