import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Facts from '@app/components/Facts';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import { useIsWide } from '@app/components/page/exit';
import Page from '@app/components/page/Page';
import Row from '@app/components/Row';
import { useMember } from '@app/data/session/member';
import { selectSession } from '@app/data/session/slice';
import SignOutRow from '@app/features/auth/components/SignOutRow';

import CompanySettings from '../components/CompanySettings';
import DeviceSettings from '../components/DeviceSettings';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name, role } = useMember();
  const { account } = useSelector(selectSession);
  const isWide = useIsWide();

  // It ends the person's own column on a desk, and the whole page on a phone.
  const access = (
    <>
      <Group caption={t('auth.access')}>
        <Row
          label={t('auth.change.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <Row
          label={t('auth.devices.title')}
          onPress={() => navigate('Devices')}
        />
        <Row
          label={t('setup.steps.phone.title')}
          onPress={() => navigate('ConnectPhone')}
        />
      </Group>
      <Group>
        <SignOutRow />
      </Group>
    </>
  );

  return (
    <Page title={t('settings.title')}>
      <Columns>
        <>
          <Facts
            caption={t('settings.profile')}
            facts={[
              {
                label: t('settings.name'),
                value: name,
                onPress: () => navigate('ChangeName'),
              },
              { label: t('settings.email'), value: account?.user.email },
              { label: t('settings.phone'), value: account?.user.phone },
              { label: t('settings.role'), value: t(`auth.roles.${role}`) },
            ]}
          />
          <DeviceSettings />
          {isWide && access}
        </>
        <>
          <CompanySettings />
          {!isWide && access}
        </>
      </Columns>
    </Page>
  );
}
