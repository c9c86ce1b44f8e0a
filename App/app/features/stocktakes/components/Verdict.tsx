import { useTranslation } from 'react-i18next';

import type { Stocktake } from '@unbolt/data/stocktakes/schema';

import Badge from '@app/components/Badge';

import Differences from './Differences';

export default function Verdict({ stocktake }: { stocktake: Stocktake }) {
  const { t } = useTranslation();
  return stocktake.status === 'open' ? (
    <Badge tone="accent" label={t('stocktakes.open')} />
  ) : (
    <Differences report={stocktake}>
      <Badge tone="good" label={t('stocktakes.agrees')} />
    </Differences>
  );
}
