import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  mdiPencilOutline,
  mdiPrinterOutline,
  mdiTrashCanOutline,
} from '@mdi/js';

import IconButton from './IconButton';

export default { component: IconButton };

export function States() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={mdiPencilOutline}
        label={t('common.edit')}
        onPress={() => {}}
      />
      <IconButton
        icon={mdiTrashCanOutline}
        ink="danger"
        label={t('common.delete')}
        onPress={() => {}}
      />
      <IconButton
        isDisabled
        icon={mdiPrinterOutline}
        label={t('deals.print')}
        onPress={() => {}}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
