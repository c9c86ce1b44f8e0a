import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import Text from '@app/components/Text';
import { useMember } from '@app/data/session/member';
import ItemLink from '@app/features/items/components/ItemLink';

import { selectRecentItems } from '../slice';

export default function RecentItems() {
  const { t } = useTranslation();
  const { companyId } = useMember();
  const ids = useSelector(selectRecentItems)[companyId];
  if (!ids) return null;
  return (
    <>
      <Text role="heading" aria-level={2} size="heading" style={styles.heading}>
        {t('home.recent')}
      </Text>
      <Group>
        {ids.map(id => (
          <ItemLink key={id} id={id} />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, paddingHorizontal: 4 },
});
