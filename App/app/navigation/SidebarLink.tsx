import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import EntranceBadge from '@app/components/EntranceBadge';
import Icon from '@app/components/Icon';
import Text from '@app/components/Text';
import Touchable from '@app/components/Touchable';
import type { OpenEntrance } from '@app/hooks/useEntrances';
import { usePalette } from '@app/theme';

interface Props {
  entrance: OpenEntrance;
  isActive: boolean;
}

function SidebarLink({ entrance, isActive }: Props) {
  const { t } = useTranslation();
  const { wash } = usePalette();
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      style={[styles.link, isActive && { backgroundColor: wash.accent }]}
      onPress={entrance.open}
    >
      <Icon
        path={(isActive && entrance.activeIcon) || entrance.icon}
        ink={isActive ? 'accent' : 'secondary'}
        size={20}
      />
      <Text
        ink={isActive ? 'accent' : 'text'}
        weight={isActive ? 'semibold' : undefined}
        style={styles.title}
      >
        {t(entrance.title)}
      </Text>
      <EntranceBadge useBadge={entrance.useBadge} />
    </Touchable>
  );
}

export default memo(SidebarLink);

const styles = StyleSheet.create({
  title: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: 8,
  },
});
