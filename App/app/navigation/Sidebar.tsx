import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@app/components/Button';
import Mark from '@app/components/Mark';
import PromptHost from '@app/components/prompts/PromptHost';
import Text from '@app/components/Text';
import { useDevice } from '@app/device/Device';
import CompanySwitch from '@app/features/auth/components/CompanySwitch';
import {
  inGroups,
  type OpenEntrance,
  useEntrances,
} from '@app/hooks/useEntrances';
import { usePalette } from '@app/theme';

import SidebarLink from './SidebarLink';

interface Props {
  isCurrent(entrance: OpenEntrance): boolean;
}

export default function Sidebar({ isCurrent }: Props) {
  const { t } = useTranslation();
  const { card, hairline } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { desk } = useDevice();
  const entrances = useEntrances().filter(({ isPhoneOnly }) => !isPhoneOnly);

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { backgroundColor: card, borderColor: hairline },
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      {desk && (
        <View id="skip" style={styles.skip}>
          <Button
            isPrimary
            label={t('common.skipMenu')}
            onPress={desk.focusScreen}
          />
        </View>
      )}
      <View style={styles.brand}>
        <Mark size={36} />
        <View style={styles.names}>
          <Text size="heading">Unbolt</Text>
          <PromptHost>
            <CompanySwitch isQuiet />
          </PromptHost>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {inGroups(entrances).map(({ group, members }, index) => (
          <View key={index}>
            {group && (
              <Text size="caption" ink="secondary" style={styles.caption}>
                {t(`common.groups.${group}`)}
              </Text>
            )}
            {members.map(entrance => (
              <SidebarLink
                key={entrance.screen}
                entrance={entrance}
                isActive={isCurrent(entrance)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 224, borderRightWidth: 1 },
  // The page's style sheet shows it only while it has the focus.
  skip: { position: 'absolute', top: 16, left: 10, right: 10, zIndex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 16 },
  names: { flex: 1, alignItems: 'flex-start' },
  groups: { paddingHorizontal: 10, paddingBottom: 16, gap: 14 },
  caption: { paddingHorizontal: 10, paddingBottom: 4 },
});
