import { useTranslation } from 'react-i18next';

import { mdiChartBar, mdiViewGrid } from '@mdi/js';

import { tints } from '@app/theme';

import Grid from './Grid';
import Tile from './Tile';

export default { component: Tile };

export function InAGrid() {
  const { t } = useTranslation();
  return (
    <Grid columns={2}>
      <Tile
        label={t('items.stock')}
        icon={mdiViewGrid}
        tint={tints.blue}
        count={1284}
        onPress={() => {}}
      />
      <Tile
        label={t('analytics.title')}
        icon={mdiChartBar}
        tint={tints.purple}
        onPress={() => {}}
      />
    </Grid>
  );
}
