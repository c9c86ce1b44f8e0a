import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiCarCog, mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';

import { canReserve } from '@unbolt/data/items/state';
import { sum } from '@unbolt/data/money';
import { MAX_PAGE } from '@unbolt/data/route';
import { pricedPartOf } from '@unbolt/data/storefront/parts';
import type { PricedPart } from '@unbolt/data/storefront/schema';

import Group from '@app/components/Group';
import Icon from '@app/components/Icon';
import RowList from '@app/components/list/RowList';
import Sheet from '@app/components/page/Sheet';
import Row from '@app/components/Row';
import SearchField from '@app/components/SearchField';
import Touchable from '@app/components/Touchable';
import { useList } from '@app/data/hooks/useList';
import LineSummary from '@app/features/deals/components/LineSummary';
import ItemStatusBadge from '@app/features/items/components/ItemStatusBadge';
import { useAnswer } from '@app/hooks/useAsk';
import { useFormat } from '@app/hooks/useFormat';
import { useSearchText } from '@app/hooks/useSearchText';
import type { Routes } from '@app/routes';

const isIn = (parts: PricedPart[], { itemId }: PricedPart) =>
  parts.some(part => part.itemId === itemId);

const without = (parts: PricedPart[], others: PricedPart[]) =>
  parts.filter(part => !isIn(others, part));

export default function PartsPickerScreen({
  donorId,
  chosen: before,
}: Routes['KitPartsPicker']) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const answer = useAnswer('KitPartsPicker');
  const [chosen, setChosen] = useState(before);
  const [q, searchField] = useSearchText();
  const stock = useList('listItems', {
    donorId,
    q,
    status: 'in_stock',
    sort: 'name',
    limit: MAX_PAGE,
  });
  const inStock = stock.data?.map(pricedPartOf);
  // The offer's parts that have left the stock come first, to be taken out.
  const rows = inStock && [...(q ? [] : without(before, inStock)), ...inStock];
  const unchosen = without(inStock ?? [], chosen);

  function renderRow(part: PricedPart) {
    const isChosen = isIn(chosen, part);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        onPress={() =>
          setChosen(isChosen ? without(chosen, [part]) : [...chosen, part])
        }
      >
        <LineSummary
          line={part}
          among={rows ?? []}
          amount={part.price}
          badgeFor={item => (
            <>
              {item && !canReserve(item) && <ItemStatusBadge item={item} />}
              <Icon
                path={isChosen ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
                ink={isChosen ? 'accent' : 'secondary'}
              />
            </>
          )}
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      size="list"
      title={
        chosen.length > 0
          ? `${t('storefront.partCount', { count: chosen.length })} · ${money(sum(chosen.map(part => part.price)))}`
          : t('storefront.parts')
      }
      action={{
        label: t('storefront.offer.partsChosen'),
        onPress: () => answer(chosen),
      }}
    >
      <RowList
        list={{ ...stock, data: rows }}
        keyOf={part => part.itemId}
        renderRow={renderRow}
        style={styles.rows}
        empty={{
          icon: mdiCarCog,
          title: t(q ? 'search.nothing' : 'storefront.offer.noParts'),
        }}
        header={
          <>
            <SearchField
              placeholder={t('storefront.offer.searchParts')}
              {...searchField}
            />
            <Group>
              {unchosen.length > 0 ? (
                <Row
                  label={t('common.selectAll')}
                  ink="accent"
                  onPress={() => setChosen([...chosen, ...unchosen])}
                />
              ) : (
                chosen.length > 0 && (
                  <Row
                    label={t('storefront.offer.chooseNone')}
                    ink="accent"
                    onPress={() => setChosen([])}
                  />
                )
              )}
            </Group>
          </>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 12 } });
