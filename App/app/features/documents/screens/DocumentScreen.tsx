import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiCancel, mdiCardTextOutline, mdiHandshakeOutline } from '@mdi/js';

import { documentRights, mayCancel } from '@unbolt/data/documents/rules';
import type { DocumentLine } from '@unbolt/data/documents/schema';
import { can } from '@unbolt/data/rights';

import type { Actions } from '@app/components/Action';
import ButtonRow from '@app/components/ButtonRow';
import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import Columns from '@app/components/page/Columns';
import Page from '@app/components/page/Page';
import PendingPage from '@app/components/page/PendingPage';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useCan, useMember } from '@app/data/session/member';
import TotalRow from '@app/features/deals/components/TotalRow';
import { useQueueState } from '@app/features/sync/hooks/useQueueState';
import { useRefusal } from '@app/hooks/useRefusal';

import DocumentFacts from '../components/DocumentFacts';
import DocumentLineRow from '../components/DocumentLineRow';
import { documentTitle } from '../documentTitle';
import { refundTotal } from '../refundTotal';

export default function DocumentScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = usePrompts();
  const { failure, attempt } = useRefusal();
  const member = useMember();
  const isOnline = useIsOnline();
  const isQueued = Boolean(useQueueState(id));
  const hasStock = useCan('stock.read');
  const hasDeals = useCan('deals.work');
  const posting = useCommand('postDocument');
  const cancelling = useCommand('cancelDocument');
  const read = useRead('getDocument', { id });
  if (!read.data) return <PendingPage read={read} />;

  const { type, status, lines, version } = read.data;
  const isDraft = status === 'draft';
  const total = refundTotal(lines);
  const cancelLabel = t(isDraft ? 'documents.drop' : 'documents.cancel');

  async function cancel() {
    const isSure = await confirm({
      title: `${cancelLabel}?`,
      text: t(
        isDraft ? 'documents.dropText' : `documents.types.${type}.cancelText`,
      ),
      action: cancelLabel,
      refusal: t('documents.keep'),
      isDestructive: true,
    });
    if (isSure) await cancelling.run({ id });
  }

  const linksOf = ({ itemId, dealId, dealNumber }: DocumentLine): Actions => [
    hasDeals &&
      dealId !== null && {
        label: t('deals.numbered', { number: dealNumber }),
        icon: mdiHandshakeOutline,
        onPress: () => navigate('Deal', { id: dealId }),
      },
    hasStock && {
      label: t('deals.openCard'),
      icon: mdiCardTextOutline,
      onPress: () => navigate('Item', { id: itemId }),
    },
  ];

  return (
    <Page
      title={documentTitle(read.data, t)}
      menu={[
        mayCancel(read.data, member) && {
          label: cancelLabel,
          icon: mdiCancel,
          isDestructive: true,
          isDisabled: !isOnline || isQueued,
          onPress: () => attempt(cancel),
        },
      ]}
    >
      <FailureBanner failure={failure} />
      <Columns>
        <>
          <DocumentFacts record={read.data} />
          {isDraft && can(member, documentRights[type]) && (
            <ButtonRow
              actions={[
                {
                  label: t('documents.post'),
                  isPrimary: true,
                  isBusy: posting.isRunning,
                  isDisabled: lines.length === 0,
                  onPress: () => attempt(() => posting.run({ id, version })),
                },
                {
                  label: t('common.edit'),
                  onPress: () =>
                    attempt(() => navigate('DocumentEditor', { id })),
                },
              ]}
            />
          )}
        </>
        <Group
          caption={t('deals.partCount', { count: lines.length })}
          footer={
            status === 'cancelled'
              ? undefined
              : t(`documents.types.${type}.hint`)
          }
        >
          {lines.map(line => (
            <DocumentLineRow
              key={line.itemId}
              line={line}
              among={lines}
              draft={isDraft && !posting.isRunning ? read.data : undefined}
              menu={linksOf(line)}
            />
          ))}
          {total !== undefined && (
            <TotalRow label={t('deals.total')} amount={total} />
          )}
        </Group>
      </Columns>
    </Page>
  );
}
