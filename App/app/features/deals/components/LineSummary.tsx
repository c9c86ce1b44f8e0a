import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { carLine } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';

import Summary from '@app/components/list/Summary';
import Thumbnail from '@app/components/Thumbnail';
import ItemThumbnail from '@app/features/items/components/ItemThumbnail';
import { partIcon } from '@app/features/items/partIcon';
import { partTitle } from '@app/features/items/partTitle';
import { useFormat } from '@app/hooks/useFormat';

import { type Lines, useLinePart } from '../hooks/useLinePart';

interface Props {
  line: { itemId: string; article: string; name: string };
  /** All the lines that are shown with it. */
  among: Lines;
  amount: number | undefined;
  isGreyed?: boolean;
  badgeFor?(item: Item | undefined): ReactNode;
}

/** A line of a deal or a document. Its part's live card adds the car and the shelf. */
export default function LineSummary({
  line,
  among,
  amount,
  isGreyed,
  badgeFor,
}: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const item = useLinePart(line.itemId, among);
  return (
    <Summary
      picture={
        item ? (
          <ItemThumbnail item={item} />
        ) : (
          <Thumbnail icon={partIcon(line.name)} />
        )
      }
      title={item ? partTitle(item, t) : line.name}
      detail={item?.car ? carLine(item.car) : undefined}
      codes={[line.article, item?.shelfCode].filter(Boolean).join(' · ')}
      amount={amount === undefined ? undefined : money(amount)}
      badges={badgeFor?.(item)}
      isGreyed={isGreyed}
    />
  );
}
