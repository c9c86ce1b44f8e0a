import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import { useIsWide } from '@app/components/page/exit';
import Text from '@app/components/Text';
import { useMember } from '@app/data/session/member';
import ItemLink from '@app/features/items/components/ItemLink';

import { selectRecentItems } from '../slice';

export default function RecentItems() {
  const { t } = useTranslation();
  const { companyId } = useMember();
  const ids = useSelector(selectRecentItems)[companyId];
  const isWide = useIsWide();
  if (!ids) return null;

  const rows = ids.map(id => <ItemLink key={id} id={id} />);
  return (
    <>
      <Text role="heading" aria-level={2} size="heading" style={styles.heading}>
        {t('home.recent')}
      </Text>
      {isWide ? (
        <Columns>
          {rows.map(row => (
            <Group key={row.key}>{row}</Group>
          ))}
        </Columns>
      ) : (
        <Group>{rows}</Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, paddingHorizontal: 4 },
});
