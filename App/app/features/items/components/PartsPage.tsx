import type { ReactNode } from 'react';
import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import * as z from 'zod';

import { type ItemFilter, itemOrderFields } from '@unbolt/data/items/filters';

import { offered } from '@app/components/Action';
import type { EmptyStateProps } from '@app/components/EmptyState';
import type { PageBarProps } from '@app/components/page/PageBar';
import { useList } from '@app/data/hooks/useList';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { useExportAction } from '@app/features/exports/hooks/useExportAction';
import HitsPage from '@app/features/search/components/HitsPage';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useIsDesk } from '@app/hooks/useIsDesk';
import { useSelection } from '@app/hooks/useSelection';

import { useNewItem } from '../hooks/useNewItem';
import SelectionBar from './SelectionBar';

interface Props extends Pick<PageBarProps, 'title' | 'actions' | 'menu'> {
  filter: ItemFilter;
  isByNumber?: boolean;
  empty: EmptyStateProps;
  search?: ReactNode;
  /** Filters or figures, which give way to the selection's bar. */
  children?: ReactNode;
}

const viewSchema = z
  .object({ ...itemOrderFields, open: z.string().optional() })
  .catch({});

/** Parts to work with: counted, sortable and selectable, with the order and open card in the URL. */
export default function PartsPage({
  title,
  actions = [],
  menu = [],
  filter,
  isByNumber,
  empty,
  search,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open, ...order } = viewSchema.parse(useRoute().params);
  const mode = isByNumber ? 'number' : 'advanced';
  const question = { mode, ...filter, ...order } as const;
  const list = useList('search', question);
  const counted = useRead('countItems', isByNumber ? null : filter).data?.count;
  const count = counted ?? (list.hasMore ? undefined : list.data?.length);
  const selection = useSelection(list.key);
  const exporting = useExportAction(
    question,
    (list.data ?? []).flatMap(hit =>
      hit.kind === 'item' && selection.keys.has(hit.item.id) ? hit.item.id : [],
    ),
  );
  // A phone's bar would show these as bare icons.
  const extras = [...actions, count !== 0 && exporting];
  const isDesk = useIsDesk();
  const canEdit = useCan('stock.edit');
  const { donorId, warehouseId, shelfId } = filter;
  const newItem = useNewItem(
    { donorId, warehouseId, shelfId },
    useDetailPane('Item', open).open,
  );

  return (
    <HitsPage
      bar={{
        title,
        subtitle: count ? t('items.count', { count }) : undefined,
        actions: [
          ...offered(extras).filter(each => isDesk || each.isBusy),
          newItem,
        ],
        menu: isDesk ? menu : [...extras, ...menu],
      }}
      list={list}
      empty={{ actions: [newItem], ...empty }}
      openId={open}
      selection={canEdit ? selection : undefined}
      sorting={{
        ...order,
        onChange: (sort, descending) =>
          navigation.dispatch(
            CommonActions.setParams({
              sort,
              descending: descending || undefined,
            }),
          ),
      }}
    >
      {search}
      {selection.keys.size > 0 ? (
        <SelectionBar selection={selection} />
      ) : (
        children
      )}
    </HitsPage>
  );
}
