import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Facts from '@app/components/Facts';
import ChoiceField from '@app/components/form/ChoiceField';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import { optionsOf } from '@app/components/prompts/useChoiceMenu';
import Row from '@app/components/Row';
import { useCan, useMember } from '@app/data/session/member';
import { selectSession } from '@app/data/session/slice';
import { useDevice } from '@app/device/Device';
import SignOutRow from '@app/features/auth/components/SignOutRow';
import { useCompanyMenu } from '@app/features/auth/hooks/useCompanyMenu';
import { useFeedsAction } from '@app/features/feeds/hooks/useFeedsAction';
import { useImportAction } from '@app/features/imports/hooks/useImportAction';
import NotificationsRow from '@app/features/notifications/components/NotificationsRow';
import { useFormat } from '@app/hooks/useFormat';
import { type Language, languageNames } from '@app/locales/createI18n';

import { preferencesChanged, selectPreferences } from '../slice';

const languages = Object.keys(languageNames) as Language[];

export default function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const member = useMember();
  const { account, serverUrl } = useSelector(selectSession);
  const preferences = useSelector(selectPreferences);
  const { currencySign } = useFormat();
  const openCompanyMenu = useCompanyMenu();
  const canManage = useCan('company.manage');
  const feeds = useFeedsAction();
  const canConnect = useCan('channels.manage');
  const importing = useImportAction();
  const isServerChosen = !useDevice().connection.serverUrl;

  return (
    <Page title={t('settings.title')}>
      <Columns>
        <>
          <Facts
            caption={t('settings.profile')}
            facts={[
              {
                label: t('settings.name'),
                value: member.name,
                onPress: () => navigation.navigate('ChangeName'),
              },
              { label: t('settings.email'), value: account?.user.email },
              { label: t('settings.phone'), value: account?.user.phone },
              {
                label: t('settings.role'),
                value: t(`auth.roles.${member.role}`),
              },
            ]}
          />
          <Group caption={t('settings.company')}>
            <Row
              label={t('settings.companyName')}
              value={member.companyName}
              onPress={openCompanyMenu}
            />
            <Row
              label={t('settings.timeZone')}
              value={member.timeZone.replaceAll('_', ' ')}
              onPress={
                canManage ? () => navigation.navigate('TimeZone') : undefined
              }
            />
            <Row
              label={t('settings.currency')}
              value={`${member.currency} · ${currencySign}`}
              onPress={
                canManage ? () => navigation.navigate('Currency') : undefined
              }
            />
            {isServerChosen && (
              <Row label={t('auth.server')} value={serverUrl} />
            )}
            {canManage && (
              <Row
                label={t('members.title')}
                detail={t('members.hint')}
                onPress={() => navigation.navigate('Members')}
              />
            )}
            {canManage && (
              <Row
                label={t('settings.details')}
                detail={t('settings.detailsHint')}
                onPress={() => navigation.navigate('CompanyDetails')}
              />
            )}
            {canManage && (
              <Row
                label={t('settings.sections')}
                onPress={() => navigation.navigate('Sections')}
              />
            )}
            {importing && (
              <Row
                label={importing.label}
                detail={t('imports.hint')}
                onPress={importing.onPress}
              />
            )}
            {feeds && (
              <Row
                label={feeds.label}
                detail={t('feeds.hint')}
                onPress={feeds.onPress}
              />
            )}
            {canConnect && (
              <Row
                label={t('channels.title')}
                detail={t('channels.hint')}
                onPress={() => navigation.navigate('Channels')}
              />
            )}
            {canManage && (
              <Row
                label={t('storefront.site.title')}
                detail={t('storefront.site.hint')}
                onPress={() => navigation.navigate('PublicPages')}
              />
            )}
          </Group>
        </>
        <>
          <Group caption={t('settings.device')}>
            <NotificationsRow />
            <ChoiceField
              label={t('settings.language')}
              none={t('settings.automatic')}
              options={optionsOf(
                languages,
                language => languageNames[language],
              )}
              value={preferences.language}
              onChange={language => dispatch(preferencesChanged({ language }))}
            />
            <ChoiceField
              label={t('settings.appearance')}
              none={t('settings.automatic')}
              options={optionsOf(['light', 'dark'] as const, look =>
                t(`settings.${look}`),
              )}
              value={preferences.appearance}
              onChange={appearance =>
                dispatch(preferencesChanged({ appearance }))
              }
            />
          </Group>
          <Group caption={t('auth.access')}>
            <Row
              label={t('auth.change.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <Row
              label={t('auth.devices.title')}
              onPress={() => navigation.navigate('Devices')}
            />
            <Row
              label={t('setup.steps.phone.title')}
              onPress={() => navigation.navigate('ConnectPhone')}
            />
          </Group>
          <Group>
            <SignOutRow />
          </Group>
        </>
      </Columns>
    </Page>
  );
}
