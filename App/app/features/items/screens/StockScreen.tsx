import { useEffect } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiMagnify, mdiViewGridOutline } from '@mdi/js';

import Chips from '@app/components/Chips';
import type { EmptyStateProps } from '@app/components/EmptyState';
import SearchField from '@app/components/SearchField';
import { useFeedsAction } from '@app/features/feeds/hooks/useFeedsAction';
import { useImportAction } from '@app/features/imports/hooks/useImportAction';
import { noFilter, stockFilterSchema } from '@app/features/search/stockFilter';
import { useAsk } from '@app/hooks/useAsk';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

import PartsPage from '../components/PartsPage';
import { useFilterChips } from '../hooks/useFilterChips';

type Params = NonNullable<Routes['Stock']>;

export default function StockScreen(params: Params) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const importing = useImportAction();
  const feeds = useFeedsAction();
  const [q, searchField] = useSearchText(params.q);
  const change = (patch: Params) =>
    navigation.dispatch(CommonActions.setParams(patch));
  useEffect(
    () => navigation.dispatch(CommonActions.setParams({ q: q || undefined })),
    [navigation, q],
  );

  const filter = stockFilterSchema.safeParse(params).data ?? {};
  const filterChips = useFilterChips(filter, change);
  const filterCount = Object.values(filter).filter(Boolean).length;
  const isByNumber = params.by === 'number';
  const isSearch = Boolean(q || filter.name || filter.number || filter.car);

  async function searchAdvanced() {
    const chosen = await ask('AdvancedSearch', filter);
    if (chosen) change({ ...noFilter, ...chosen });
  }

  const wordsHint = isByNumber ? 'wholeNumberHint' : 'fewerWordsHint';
  const nothingFound: EmptyStateProps = {
    icon: mdiMagnify,
    title: t('search.nothing'),
    hint: t(`search.${isSearch ? wordsHint : 'noneFitsHint'}`),
    actions: [
      isSearch &&
        isByNumber && {
          label: t('search.tryWords'),
          onPress: () => change({ by: undefined }),
        },
      filterCount > 0 && {
        label: t('search.reset'),
        onPress: () => change(noFilter),
      },
    ],
  };

  return (
    <PartsPage
      title={t('items.stock')}
      actions={[importing]}
      menu={[feeds]}
      filter={{
        ...filter,
        q,
        deleted: filter.deleted ?? (isSearch ? 'last' : 'hidden'),
      }}
      isByNumber={isByNumber && Boolean(q)}
      empty={
        q || filterCount > 0
          ? nothingFound
          : {
              icon: mdiViewGridOutline,
              title: t('items.empty'),
              hint: t('items.emptyHint'),
            }
      }
      search={
        <SearchField
          placeholder={t(
            isByNumber ? 'search.byNumberField' : 'search.byWordsField',
          )}
          {...searchField}
        />
      }
    >
      <Chips
        chips={[
          {
            label: t('search.byNumber'),
            isChecked: isByNumber,
            onPress: () => change({ by: 'number' }),
          },
          {
            label: t('search.byWords'),
            isChecked: !isByNumber,
            onPress: () => change({ by: undefined }),
          },
          {
            label:
              filterCount > 0
                ? `${t('search.advanced')} · ${filterCount}`
                : t('search.advanced'),
            isChecked: filterCount > 0,
            onPress: searchAdvanced,
          },
          ...filterChips,
        ]}
      />
    </PartsPage>
  );
}
