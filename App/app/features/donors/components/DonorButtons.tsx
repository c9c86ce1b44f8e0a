import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiViewGridOutline } from '@mdi/js';

import ButtonRow from '@app/components/ButtonRow';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import IntakeButton from '@app/features/intakes/components/IntakeButton';
import { useNewItem } from '@app/features/items/hooks/useNewItem';

/** The ways to a donor's parts, which on a phone are listed two screens down. */
export default function DonorButtons({ donorId }: { donorId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasIntake = useCan('intake.work');
  const count = useRead('countItems', { donorId }).data?.count;
  const newItem = useNewItem({ donorId });
  return (
    <>
      {hasIntake && <IntakeButton donorId={donorId} />}
      <ButtonRow
        actions={[
          newItem && { ...newItem, isPrimary: !hasIntake },
          count !== 0 && {
            label: count ? t('items.count', { count }) : t('donors.parts'),
            icon: mdiViewGridOutline,
            onPress: () => navigate('Stock', { donorId }),
          },
        ]}
      />
    </>
  );
}
