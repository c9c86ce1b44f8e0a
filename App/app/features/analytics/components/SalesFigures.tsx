import { useTranslation } from 'react-i18next';

import { percentOf } from '@unbolt/data/analytics/figures';
import type { Reply } from '@unbolt/data/api';

import Figures, { type Figure } from '@app/components/Figures';
import { useFormat } from '@app/hooks/useFormat';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { signedPercentText } from '../percent';

type Sales = Reply<'getSalesFigures'>;

const measures = {
  revenue: (sales: Sales) => sales.revenue,
  partsSold: (sales: Sales) => sales.parts,
  // In whole units of money.
  perPart: ({ revenue, parts }: Sales) =>
    parts > 0 ? Math.round(revenue / parts / 100) * 100 : undefined,
};

interface Props {
  sales: Sales | undefined;
  /** Of the period that they are compared with. */
  earlier: Sales | undefined;
  onPress?(): void;
}

export default function SalesFigures({ sales, earlier, onPress }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const names: (keyof typeof measures)[] = useIsDesk()
    ? ['revenue', 'partsSold', 'perPart']
    : ['revenue', 'partsSold'];

  const figures = names.map((name): Figure => {
    const label = t(`analytics.${name}`);
    const now = sales && measures[name](sales);
    if (now === undefined) return { label, value: undefined, onPress };
    const before = (earlier && measures[name](earlier)) ?? 0;
    const change = percentOf(now - before, before);
    return {
      label,
      value: name === 'partsSold' ? now : money(now),
      detail: change === null ? undefined : signedPercentText(change),
      detailInk: now < before ? 'danger' : 'good',
      onPress,
    };
  });
  return <Figures figures={figures} />;
}
