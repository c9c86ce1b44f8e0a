import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiBookshelf, mdiMagnify } from '@mdi/js';

import EmptyState from '@app/components/EmptyState';
import RowList from '@app/components/list/RowList';
import Sheet from '@app/components/page/Sheet';
import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useList } from '@app/data/hooks/useList';
import ItemSummary from '@app/features/items/components/ItemSummary';
import { isSearchable } from '@app/features/search/hooks/useLookUp';
import type { Routes } from '@app/routes';

import { shortCode } from '../shortCode';

/** What a code names, shown over an open form, which going to the card would close. */
export default function ScanPeekScreen({ code }: Routes['ScanPeek']) {
  const { t } = useTranslation();
  const question = isSearchable(code)
    ? { mode: 'scan' as const, q: code }
    : null;
  const hits = useList('search', question);
  const empty = { icon: mdiMagnify, title: t('search.nothing') };
  return (
    <Sheet
      title={t('scan.scanned', { code: shortCode(code) })}
      size="list"
      exitLabel={t('common.close')}
    >
      {question ? (
        <RowList
          list={hits}
          keyOf={hit => (hit.kind === 'item' ? hit.item : hit.shelf).id}
          renderRow={hit =>
            hit.kind === 'item' ? (
              <ItemSummary row={hit.item} />
            ) : (
              <Row icon={mdiBookshelf} label={hit.shelf.code} />
            )
          }
          header={<Text ink="secondary">{t('scan.formIsKept')}</Text>}
          empty={empty}
          style={styles.rows}
        />
      ) : (
        <EmptyState {...empty} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: 12 } });
