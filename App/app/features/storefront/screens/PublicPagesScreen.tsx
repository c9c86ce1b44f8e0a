import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import Row from '@app/components/Row';
import LoopbackBanner from '@app/features/auth/components/LoopbackBanner';

import PageSwitch from '../components/PageSwitch';
import { useSite } from '../hooks/useSite';

export default function PublicPagesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const read = useSite();
  const site = read.data;
  if (!site) return <PendingPage read={read} />;

  return (
    <Page title={t('storefront.site.title')}>
      <Group footer={t('storefront.site.shown')}>
        <Row
          label={t('storefront.site.slug')}
          value={site.slug}
          isCode
          onPress={() => navigate('PublicAddress', { slug: site.slug })}
        />
        <Row
          label={t('settings.details')}
          onPress={() => navigate('CompanyDetails')}
        />
      </Group>
      <LoopbackBanner serverUrl={site.origin} />
      <Columns>
        <PageSwitch site={site} page="hasCatalogue" />
        <PageSwitch site={site} page="hasChat" />
      </Columns>
    </Page>
  );
}
