import { useTranslation } from 'react-i18next';

import { unusedColumns } from '@unbolt/data/imports/layout';
import type { Layout, Tally } from '@unbolt/data/imports/schema';

import Facts from '@app/components/Facts';
import Figures from '@app/components/Figures';
import { useFormat } from '@app/hooks/useFormat';

interface Props {
  tally: Tally;
  layout: Layout;
  isPreview: boolean;
}

const chief = ['created', 'updated', 'refused'] as const;
const lesser = [
  'unchanged',
  'skipped',
  'newDonors',
  'newWarehouses',
  'newShelves',
] as const;

export default function ImportFigures({ tally, layout, isPreview }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const unused = unusedColumns(layout);
  return (
    <>
      <Figures
        figures={chief.map(figure => ({
          label: t(`imports.${isPreview ? 'planned' : 'figures'}.${figure}`),
          value: tally[figure],
          ink: figure === 'refused' && tally.refused > 0 ? 'danger' : undefined,
        }))}
      />
      <Facts
        facts={[
          tally.value > 0 && {
            label: t(
              layout.subject === 'customers'
                ? 'imports.balances'
                : 'imports.worth',
            ),
            value: money(tally.value),
          },
          ...lesser.map(figure => ({
            label: t(`imports.figures.${figure}`),
            value: tally[figure] || null,
          })),
          isPreview && {
            label: t('imports.figures.photos'),
            value: tally.photos || null,
          },
          {
            label: t('imports.unusedColumns'),
            detail: unused.flatMap(({ header }) => header || []).join(', '),
            value: unused.length || null,
          },
        ]}
      />
    </>
  );
}
