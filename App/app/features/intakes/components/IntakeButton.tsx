import { useTranslation } from 'react-i18next';

import { mdiCameraPlusOutline } from '@mdi/js';

import Button from '@app/components/Button';

import { useBeginIntake } from '../hooks/useBeginIntake';

export default function IntakeButton({ donorId }: { donorId: string }) {
  const { t } = useTranslation();
  const { begin, isBusy, isReady } = useBeginIntake();
  return (
    <Button
      isPrimary
      icon={mdiCameraPlusOutline}
      label={t('intakes.takeIn')}
      isBusy={isBusy}
      isDisabled={!isReady}
      onPress={() => begin(donorId)}
    />
  );
}
