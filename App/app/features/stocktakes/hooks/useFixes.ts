import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiDolly, mdiFileDocumentRemoveOutline } from '@mdi/js';

import { newId } from '@unbolt/data/records/record';
import type { Stocktake } from '@unbolt/data/stocktakes/schema';

import type { RowProps } from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';
import { documentTitle } from '@app/features/documents/documentTitle';

/** The rows under a report's shortages and surpluses. Only the latest report can fix them. */
export function useFixes(stocktake: Stocktake, isLatest: boolean) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { tell, tellFailure } = useNotices();
  const isOnline = useIsOnline();
  const canMove = useCan('stock.edit');
  const canWriteOff = useCan('documents.stock');
  const moving = useCommand('moveSurpluses');
  const writingOff = useCommand('writeOffShortages');
  // Kept, so that a second try after a lost reply is the same request.
  const [documentId, setDocumentId] = useState(() => newId());
  const { id, shelfCode, writeOffId, movedItemIds } = stocktake;
  const document = useRead(
    'getDocument',
    writeOffId && canWriteOff ? { id: writeOffId } : null,
  ).data;
  const unmoved = stocktake.surpluses.filter(
    ({ reason, itemId }) =>
      reason === 'elsewhere' && !movedItemIds.includes(itemId),
  ).length;

  async function move() {
    const saved = await moving.run({ id });
    const count = saved.movedItemIds.length - movedItemIds.length;
    tell(
      count < unmoved
        ? t('stocktakes.movedSome', { moved: count, total: unmoved })
        : t('stocktakes.moved', { count, code: shelfCode }),
    );
  }

  async function writeOff() {
    const reason = t('stocktakes.writeOffReason', { code: shelfCode });
    await writingOff.run({ id, documentId, reason });
    setDocumentId(newId());
    navigate('Document', { id: documentId });
  }

  const fix = (
    name: 'move' | 'writeOff',
    icon: string,
    run: () => Promise<void>,
  ): RowProps | false =>
    isLatest && {
      icon,
      ink: 'accent',
      label: t(`stocktakes.${name}`),
      detail: t(
        `stocktakes.${isOnline ? (`${name}Hint` as const) : 'needsConnection'}`,
      ),
      isDisabled: !isOnline || moving.isRunning || writingOff.isRunning,
      onPress: () => run().catch(tellFailure),
    };

  const drafted: RowProps | undefined = document && {
    icon: mdiFileDocumentRemoveOutline,
    label: documentTitle(document, t),
    value: t(`documents.status.${document.status}`),
    onPress: () => navigate('Document', { id: document.id }),
  };
  return {
    surplusFix: canMove && unmoved > 0 && fix('move', mdiDolly, move),
    shortageFix:
      writeOffId && document?.status !== 'cancelled'
        ? drafted
        : canWriteOff &&
          fix('writeOff', mdiFileDocumentRemoveOutline, writeOff),
  };
}
