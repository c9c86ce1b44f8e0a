import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { carLine } from '@unbolt/data/donors/car';
import type { Item } from '@unbolt/data/items/schema';

import Thumbnail from '@app/components/Thumbnail';
import ItemThumbnail from '@app/features/items/components/ItemThumbnail';
import { partIcon } from '@app/features/items/partIcon';
import { partTitle } from '@app/features/items/partTitle';
import { useFormat } from '@app/hooks/useFormat';

import { type Lines, useLinePart } from './useLinePart';

export interface LineProps {
  line: { itemId: string; article: string; name: string };
  /** All the lines that are shown with it. */
  among: Lines;
  amount: number | undefined;
  isGreyed?: boolean;
  badgeFor?(item: Item | undefined): ReactNode;
}

/** What a line shows. Its part's live card adds the photo, the car and the shelf. */
export function useLineLook({
  line,
  among,
  amount,
  isGreyed,
  badgeFor,
}: LineProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const item = useLinePart(line.itemId, among);
  return {
    picture: item ? (
      <ItemThumbnail item={item} />
    ) : (
      <Thumbnail icon={partIcon(line.name)} />
    ),
    title: item ? partTitle(item, t) : line.name,
    detail: item?.car ? carLine(item.car) : undefined,
    codes: {
      article: line.article,
      oemNumber: item?.oemNumber,
      shelf: item?.shelfCode,
    },
    amount: amount === undefined ? undefined : money(amount),
    badges: badgeFor?.(item),
    isGreyed,
  };
}
