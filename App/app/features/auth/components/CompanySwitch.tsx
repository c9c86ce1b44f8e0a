import { StyleSheet, View } from 'react-native';

import { mdiChevronDown } from '@mdi/js';

import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import { useMember } from '@app/data/session/member';
import { TARGET } from '@app/theme';

import { useCompanyMenu } from '../hooks/useCompanyMenu';

/** The company's name, which opens the user's other companies if there are any. */
export default function CompanySwitch({ isQuiet }: { isQuiet?: boolean }) {
  const { companyName } = useMember();
  const openMenu = useCompanyMenu();
  const ink = isQuiet || !openMenu ? 'secondary' : 'accent';
  const style = [styles.line, !isQuiet && styles.large];
  const name = (
    <Text
      size={isQuiet ? 'detail' : 'body'}
      ink={ink}
      numberOfLines={1}
      style={styles.name}
    >
      {companyName}
    </Text>
  );
  if (!openMenu) return <View style={style}>{name}</View>;
  return (
    <Touchable style={style} onPress={openMenu}>
      {name}
      <Icon path={mdiChevronDown} ink={ink} size={isQuiet ? 16 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    borderRadius: 6,
  },
  large: { minHeight: TARGET, paddingHorizontal: 10 },
  name: { flexShrink: 1 },
});
