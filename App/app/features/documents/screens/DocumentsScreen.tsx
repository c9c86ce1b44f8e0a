import { useMemo } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiFileDocumentOutline, mdiPlus } from '@mdi/js';

import { documentRights } from '@unbolt/data/documents/rules';
import {
  documentStatuses,
  documentTypes,
  type StockDocument,
} from '@unbolt/data/documents/schema';
import { can } from '@unbolt/data/rights';

import type { Action } from '@app/components/Action';
import Chips from '@app/components/Chips';
import type { Column } from '@app/components/list/Column';
import SplitListPage from '@app/components/list/SplitListPage';
import TitleCell from '@app/components/list/TitleCell';
import {
  optionsOf,
  useChoiceMenu,
} from '@app/components/prompts/useChoiceMenu';
import Thumbnail from '@app/components/Thumbnail';
import { useList } from '@app/data/hooks/useList';
import { useMember } from '@app/data/session/member';
import { partNames } from '@app/features/deals/partNames';
import { useAsk } from '@app/hooks/useAsk';
import { useDetailPane } from '@app/hooks/useDetailPane';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import DocumentBadge from '../components/DocumentBadge';
import DocumentSummary from '../components/DocumentSummary';
import { documentTitle } from '../documentTitle';
import { typeTable } from '../typeTable';
import DocumentScreen from './DocumentScreen';

export default function DocumentsScreen(
  params: NonNullable<Routes['Documents']>,
) {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const { filterChip, oneOf } = useChoiceMenu();
  const { dispatch } = useNavigation();
  const ask = useAsk();
  const pane = useDetailPane('Document', params.open);
  const type = documentTypes.find(each => each === params.type);
  const status = documentStatuses.find(each => each === params.status);
  const documents = useList('listDocuments', { type, status });
  const member = useMember();

  const create = oneOf(
    documentTypes
      .filter(each => can(member, documentRights[each]))
      .map(each => ({
        label: t(`documents.types.${each}.name`),
        icon: typeTable[each].icon,
        async onPress() {
          const saved = await ask('DocumentEditor', { type: each });
          if (saved) pane.open(saved.id);
        },
      })),
  );
  const newDocument: Action | undefined = create && {
    label: t('documents.new'),
    icon: mdiPlus,
    isPrimary: true,
    onPress: create,
  };

  const columns = useMemo(
    (): Column<StockDocument>[] => [
      {
        title: t('documents.document'),
        render: row => (
          <TitleCell
            picture={<Thumbnail icon={typeTable[row.type].icon} size={40} />}
            title={documentTitle(row, t)}
            detail={partNames(row.lines)}
            isGreyed={row.status === 'cancelled'}
          />
        ),
      },
      {
        title: t('documents.reason'),
        needsWidth: 1000,
        render: row => row.reason,
      },
      {
        title: t('documents.author'),
        width: 170,
        needsWidth: 760,
        render: row => row.authorName,
      },
      {
        title: t('documents.createdAt'),
        width: 160,
        needsWidth: 560,
        render: row => moment(row.createdAt),
      },
      {
        title: t('documents.statusLabel'),
        width: 150,
        render: row => <DocumentBadge record={row} />,
      },
    ],
    [t, moment],
  );

  return (
    <SplitListPage
      pane={pane}
      card={DocumentScreen}
      bar={{ title: t('documents.title'), actions: [newDocument] }}
      list={documents}
      keyOf={row => row.id}
      columns={columns}
      summary={DocumentSummary}
      empty={{
        icon: mdiFileDocumentOutline,
        title: t(type || status ? 'search.nothing' : 'documents.empty'),
        hint: t('documents.emptyHint'),
        actions: [newDocument],
      }}
    >
      <Chips
        chips={[
          filterChip(t('documents.type'), {
            options: optionsOf(documentTypes, each =>
              t(`documents.types.${each}.name`),
            ),
            value: type,
            onChange: type => dispatch(CommonActions.setParams({ type })),
          }),
          filterChip(t('documents.statusLabel'), {
            options: optionsOf(documentStatuses, each =>
              t(`documents.status.${each}`),
            ),
            value: status,
            onChange: status => dispatch(CommonActions.setParams({ status })),
          }),
        ]}
      />
    </SplitListPage>
  );
}
