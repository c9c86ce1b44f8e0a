import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  mdiCarOutline,
  mdiFlagCheckered,
  mdiPrinterOutline,
  mdiRestore,
} from '@mdi/js';

import { carTitle } from '@unbolt/data/donors/car';
import type { IntakeSummary } from '@unbolt/data/intakes/routes';

import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useCan } from '@app/data/session/member';

/** An intake's title, and what can be done to the whole of it. */
export function useIntakeBar(intake: IntakeSummary) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tellFailure } = useNotices();
  const save = useCommand('saveIntake');
  const { id, donorId, donorNumber: number } = intake;
  const isDone = intake.stage === 'done';

  return {
    title: carTitle(intake.car),
    subtitle: number && t('donors.numbered', { number }),
    print: {
      label: t('labels.printMany'),
      icon: mdiPrinterOutline,
      onPress: () =>
        navigate('PrintLabels', { source: { of: 'intake', intakeId: id } }),
    },
    openDonor: useCan('donors.read') && {
      label: t('intakes.openDonor'),
      icon: mdiCarOutline,
      onPress: () => navigate('Donor', { id: donorId }),
    },
    finishOrResume: {
      label: t(isDone ? 'intakes.resume' : 'intakes.finish'),
      icon: isDone ? mdiRestore : mdiFlagCheckered,
      isBusy: save.isRunning,
      onPress: () =>
        save.run({ id, stage: isDone ? 'photos' : 'done' }).catch(tellFailure),
    },
  };
}
