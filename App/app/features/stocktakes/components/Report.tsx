import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StocktakeReport } from '@unbolt/data/stocktakes/schema';

import Figures from '@app/components/Figures';
import CountedGroup from '@app/components/list/CountedGroup';
import Row from '@app/components/Row';
import { type Lines, useLinePart } from '@app/features/deals/hooks/useLinePart';
import { partTitle } from '@app/features/items/partTitle';

import { useRecordedPlace } from '../hooks/useRecordedPlace';
import PartLine from './PartLine';

interface Props {
  report: StocktakeReport & { movedItemIds?: string[] };
  shortageFix?: ReactNode;
  surplusFix?: ReactNode;
}

type LineProps = ComponentProps<typeof PartLine> & {
  itemId: string;
  among: Lines;
};

function ReportLine({ among, ...line }: LineProps) {
  return <PartLine {...line} card={useLinePart(line.itemId, among)} />;
}

export default function Report({ report, shortageFix, surplusFix }: Props) {
  const { t } = useTranslation();
  const placeOf = useRecordedPlace();
  const { scanned, shortages, surpluses, unknownCodes, movedItemIds } = report;

  const surplusLine = (line: (typeof surpluses)[number]) => (
    <ReportLine
      among={surpluses}
      key={line.itemId}
      {...line}
      name={partTitle(line, t)}
      detail={placeOf(line)}
      badge={
        movedItemIds?.includes(line.itemId) && {
          label: t('stocktakes.movedHere'),
          tone: 'good',
        }
      }
    />
  );

  return (
    <>
      <Figures
        figures={[
          { label: t('stocktakes.found'), value: scanned.length },
          {
            label: t('stocktakes.shortages'),
            value: shortages.length,
            ink: shortages.length > 0 ? 'danger' : 'text',
          },
          {
            label: t('stocktakes.surpluses'),
            value: surpluses.length,
            ink: surpluses.length > 0 ? 'waiting' : 'text',
          },
        ]}
      />
      <CountedGroup
        caption={t('stocktakes.shortages')}
        lines={shortages}
        renderLine={line => (
          <ReportLine
            among={shortages}
            key={line.itemId}
            {...line}
            name={partTitle(line, t)}
            detail={
              line.status === 'reserved' ? t('stocktakes.reserved') : undefined
            }
          />
        )}
      >
        {shortageFix}
      </CountedGroup>
      <CountedGroup
        caption={t('stocktakes.elsewhere')}
        lines={surpluses.filter(({ reason }) => reason === 'elsewhere')}
        renderLine={surplusLine}
      >
        {surplusFix}
      </CountedGroup>
      <CountedGroup
        caption={t('stocktakes.unexpected')}
        footer={t('stocktakes.unexpectedHint')}
        lines={surpluses.filter(({ reason }) => reason === 'unexpected')}
        renderLine={surplusLine}
      />
      <CountedGroup
        caption={t('stocktakes.unknown')}
        footer={t('stocktakes.unknownHint')}
        lines={unknownCodes}
        renderLine={code => <Row key={code} label={code} />}
      />
    </>
  );
}
