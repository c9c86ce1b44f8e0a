import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { mdiDeleteOutline } from '@mdi/js';

import { offered } from '@app/components/Action';
import Banner from '@app/components/Banner';
import ButtonRow from '@app/components/ButtonRow';
import Columns from '@app/components/page/Columns';
import { useIsWide } from '@app/components/page/exit';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import { useRead } from '@app/data/hooks/useRead';
import CommentsGroup from '@app/features/comments/components/CommentsGroup';
import HistoryGroup from '@app/features/history/components/HistoryGroup';
import { itemViewed } from '@app/features/home/slice';

import ItemFacts from '../components/ItemFacts';
import ItemHero from '../components/ItemHero';
import { useItemActions } from '../hooks/useItemActions';
import { type ShownItem, useItemViews } from '../hooks/useItemViews';

export default function ItemCardScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const read = useRead('getItem', { id });
  const actionsFor = useItemActions();
  const views = useItemViews();
  const isWide = useIsWide();
  const item = read.data;
  const companyId = item?.companyId;
  useEffect(() => {
    if (companyId) dispatch(itemViewed({ id, companyId }));
  }, [dispatch, id, companyId]);

  if (!item) return <PendingPage read={read} />;
  const { main, bar, more } = actionsFor(item);
  // Their icons are for a row's menu: with them, three would not fit a phone's line.
  const buttons = offered(main).map(each => ({ ...each, icon: undefined }));
  const story = (
    <>
      <CommentsGroup itemId={id} />
      <HistoryGroup<ShownItem> route="listItemHistory" id={id} views={views} />
    </>
  );
  return (
    <Page
      title={item.article || t('items.articlePending')}
      isCode
      actions={bar}
      menu={more}
    >
      <Columns>
        <>
          <ItemHero item={item} />
          {item.deleted && (
            <Banner
              tone="secondary"
              icon={mdiDeleteOutline}
              text={t('items.viewOnly')}
            />
          )}
          <ButtonRow actions={buttons} />
          {isWide && story}
        </>
        <>
          <ItemFacts item={item} />
          {!isWide && story}
        </>
      </Columns>
    </Page>
  );
}
