import { useNavigation } from '@react-navigation/native';

import { newId } from '@unbolt/data/records/record';

import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useWarehouses } from '@app/features/warehouses/hooks/useWarehouses';

import { useOpenIntakes } from './useOpenIntakes';

/** Opens a donor's intake in progress, or else a new one. */
export function useBeginIntake() {
  const { navigate } = useNavigation();
  const { tellFailure } = useNotices();
  const save = useCommand('saveIntake');
  const warehouseId = useWarehouses().options[0]?.value;
  const inProgress = useOpenIntakes();

  async function begin(donorId: string) {
    const begun = inProgress.data?.find(
      intake => intake.donorId === donorId && intake.stage !== 'done',
    );
    const { id } =
      begun ?? (await save.run({ id: newId(), donorId, warehouseId }));
    navigate('Intake', { id });
  }

  return {
    isBusy: save.isRunning,
    /** Until then it could begin a second intake beside the first. */
    isReady: Boolean(inProgress.data ?? inProgress.failure),
    begin: (donorId: string) => begin(donorId).catch(tellFailure),
  };
}
