import { useTranslation } from 'react-i18next';

import EntranceBadge from '@app/components/EntranceBadge';
import Group from '@app/components/Group';
import Page from '@app/components/page/Page';
import Row from '@app/components/Row';
import { inGroups, useEntrances } from '@app/hooks/useEntrances';

/** The More tab: every section that has no tab of its own. */
export default function DirectoryScreen() {
  const { t } = useTranslation();
  const entrances = useEntrances().filter(
    ({ tabPosition }) => tabPosition === undefined,
  );
  return (
    <Page title={t('settings.more')}>
      {inGroups(entrances).map(({ group, members }, index) => (
        <Group key={index} caption={group && t(`common.groups.${group}`)}>
          {members.map(({ screen, title, icon, open, useBadge }) => (
            <Row
              key={screen}
              label={t(title)}
              icon={icon}
              onPress={open}
              mark={<EntranceBadge useBadge={useBadge} />}
            />
          ))}
        </Group>
      ))}
    </Page>
  );
}
