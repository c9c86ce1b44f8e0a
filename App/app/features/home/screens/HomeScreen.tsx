import { useTranslation } from 'react-i18next';

import Grid from '@app/components/Grid';
import Page from '@app/components/page/Page';
import { useCan } from '@app/data/session/member';
import CompanySwitch from '@app/features/auth/components/CompanySwitch';
import FirstSteps from '@app/features/setup/components/FirstSteps';
import DeviceBanners from '@app/features/sync/components/DeviceBanners';
import { useSyncAction } from '@app/features/sync/hooks/useSyncAction';
import { useEntrances } from '@app/hooks/useEntrances';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useIsLargeText } from '@app/hooks/useIsLargeText';

import CodeSearch from '../components/CodeSearch';
import RecentItems from '../components/RecentItems';
import SectionTile from '../components/SectionTile';
import TodayFigures from '../components/TodayFigures';

export default function HomeScreen() {
  const { t } = useTranslation();
  const entrances = useEntrances();
  const isDesk = useIsDesk();
  const isLargeText = useIsLargeText();
  const syncAction = useSyncAction();
  const hasStock = useCan('stock.read');
  return (
    <Page
      title={t('home.title')}
      leading={<CompanySwitch />}
      actions={[syncAction]}
    >
      <DeviceBanners />
      {hasStock && <CodeSearch />}
      <FirstSteps />
      <TodayFigures />
      <Grid columns={(isDesk ? 4 : 2) / (isLargeText ? 2 : 1)}>
        {entrances.map(
          entrance =>
            entrance.tile && (
              <SectionTile
                key={entrance.screen}
                {...entrance}
                {...entrance.tile}
              />
            ),
        )}
      </Grid>
      {hasStock && <RecentItems />}
    </Page>
  );
}
