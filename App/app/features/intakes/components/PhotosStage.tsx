import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PHOTOS_FOR_BONUS } from '@unbolt/data/intakes/points';

import Caption from '@app/components/Caption';
import { useIsWide } from '@app/components/page/exit';
import Text from '@app/components/Text';
import ShotsField from '@app/features/photos/components/ShotsField';

import type { PartForm } from '../hooks/usePartForm';

export default function PhotosStage({ form }: { form: PartForm }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View>
      {isWide && <Caption text={t('intakes.stages.photos')} />}
      <ShotsField
        shots={form.values.shots}
        onChange={shots => form.change({ shots })}
      />
      <Text size="detail" ink="secondary" style={styles.rule}>
        {t('intakes.pointsRule', { photos: PHOTOS_FOR_BONUS })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { paddingTop: 8, textAlign: 'center' },
});
