import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  mdiAccountMultipleOutline,
  mdiConnection,
  mdiDomain,
  mdiToggleSwitchOutline,
  mdiWeb,
} from '@mdi/js';

import Facts from '@app/components/Facts';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useCan, useMember } from '@app/data/session/member';
import { selectSession } from '@app/data/session/slice';
import { useDevice } from '@app/device/Device';
import { useCompanyMenu } from '@app/features/auth/hooks/useCompanyMenu';
import { useFeedsAction } from '@app/features/feeds/hooks/useFeedsAction';
import { useImportAction } from '@app/features/imports/hooks/useImportAction';
import { useFormat } from '@app/hooks/useFormat';

export default function CompanySettings() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { companyName, timeZone, currency } = useMember();
  const { serverUrl } = useSelector(selectSession);
  const { currencySign } = useFormat();
  const openCompanyMenu = useCompanyMenu();
  const canManage = useCan('company.manage');
  const canConnect = useCan('channels.manage');
  const feeds = useFeedsAction();
  const importing = useImportAction();
  const isServerChosen = !useDevice().connection.serverUrl;

  return (
    <>
      <Facts
        caption={t('settings.company')}
        facts={[
          {
            label: t('settings.companyName'),
            value: companyName,
            onPress: openCompanyMenu,
          },
          {
            label: t('settings.timeZone'),
            value: timeZone.replaceAll('_', ' '),
            onPress: canManage ? () => navigate('TimeZone') : undefined,
          },
          {
            label: t('settings.currency'),
            value: [...new Set([currency, currencySign])].join(' · '),
            onPress: canManage ? () => navigate('Currency') : undefined,
          },
          isServerChosen && { label: t('auth.server'), value: serverUrl },
        ]}
      />
      {canManage && (
        <Group>
          <Row
            icon={mdiAccountMultipleOutline}
            label={t('members.title')}
            detail={t('members.hint')}
            onPress={() => navigate('Members')}
          />
          <Row
            icon={mdiDomain}
            label={t('settings.details')}
            detail={t('settings.detailsHint')}
            onPress={() => navigate('CompanyDetails')}
          />
          <Row
            icon={mdiToggleSwitchOutline}
            label={t('settings.sections')}
            onPress={() => navigate('Sections')}
          />
          {importing && <Row {...importing} detail={t('imports.hint')} />}
        </Group>
      )}
      <Group caption={t('settings.buyers')}>
        {canConnect && (
          <Row
            icon={mdiConnection}
            label={t('channels.title')}
            detail={t('channels.hint')}
            onPress={() => navigate('Channels')}
          />
        )}
        {feeds && <Row {...feeds} detail={t('feeds.hint')} />}
        {canManage && (
          <Row
            icon={mdiWeb}
            label={t('storefront.site.title')}
            detail={t('storefront.site.hint')}
            onPress={() => navigate('PublicPages')}
          />
        )}
      </Group>
    </>
  );
}
