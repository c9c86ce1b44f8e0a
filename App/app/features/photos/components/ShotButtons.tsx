import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS } from '@unbolt/data/photos/schema';

import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Text from '@app/components/Text';
import type { Shot } from '@app/device/Shot';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { useShotSources } from '../hooks/useShotSources';

interface Props {
  /** How many photos the card has already. */
  count: number;
  onShots(shots: Shot[]): unknown;
}

export default function ShotButtons({ count, onShots }: Props) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const room = Math.max(0, MAX_PHOTOS - count);
  const { camera, gallery, paste, canDrop, refusals } = useShotSources(
    room,
    onShots,
  );
  const hint = room
    ? isDesk && canDrop && t('photos.dropHint')
    : t('problems.too_many_photos', { limit: MAX_PHOTOS });
  return (
    <>
      <ButtonRow actions={[camera, gallery, paste]} />
      {hint && (
        <Text size="detail" ink="secondary" style={styles.hint}>
          {hint}
        </Text>
      )}
      {refusals.length > 0 && (
        <Banner tone="danger" text={refusals.join('\n')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
