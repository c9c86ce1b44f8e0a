import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiCheckCircleOutline, mdiUndo } from '@mdi/js';

import { codeKey } from '@unbolt/data/search/folding';

import ButtonRow from '@app/components/ButtonRow';
import CountedGroup from '@app/components/list/CountedGroup';
import Columns from '@app/components/page/Columns';
import Pending from '@app/components/Pending';
import { usePrompts } from '@app/components/prompts/prompts';
import SearchField from '@app/components/SearchField';
import { partTitle } from '@app/features/items/partTitle';
import TagCamera from '@app/features/scan/components/TagCamera';
import { useCameraSwitch } from '@app/features/scan/hooks/useCameraSwitch';
import { useIsDesk } from '@app/hooks/useIsDesk';

import { useRecordedPlace } from '../hooks/useRecordedPlace';
import type { ShelfCount } from '../hooks/useShelfCount';
import { outcomeLooks } from '../outcomes';
import LastScan from './LastScan';
import PartLine from './PartLine';
import Tally from './Tally';

export default function Counting({ count }: { count: ShelfCount }) {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const isDesk = useIsDesk();
  const placeOf = useRecordedPlace();
  const camera = useCameraSwitch(!isDesk);
  const [typed, setTyped] = useState('');
  const { report, list, cards, scan } = count;
  const names = count.stocktake?.workerNames ?? [];

  function submit() {
    if (typed.trim()) scan(typed.trim());
    setTyped('');
  }

  async function close() {
    const missing = report.shortages.length;
    const question = {
      title: t('stocktakes.closeTitle'),
      text: t('stocktakes.closeText', { count: missing }),
      action: t('stocktakes.close'),
      refusal: t('stocktakes.goOn'),
    };
    if (missing === 0 || (await confirm(question))) await count.close();
  }

  function partOf(code: string) {
    const item = cards.get(codeKey(code));
    return item && !item.deleted
      ? { itemId: item.id, card: item, article: code, name: partTitle(item, t) }
      : { article: code, name: t('stocktakes.outcomes.unknown') };
  }

  function scanLine({ code }: { code: string }) {
    const surplus = report.surpluses.find(({ article }) => article === code);
    return (
      <PartLine
        key={code}
        {...partOf(code)}
        detail={surplus && placeOf(surplus)}
        badge={
          surplus && {
            label: t(`stocktakes.outcomes.${surplus.reason}`),
            tone: outcomeLooks[surplus.reason].tone,
          }
        }
        action={{
          icon: mdiUndo,
          label: t('stocktakes.undo', { code }),
          onPress: () => count.undo(code),
        }}
      />
    );
  }

  return (
    <Columns>
      <>
        <Tally report={report} isTotalKnown={!!list.data && !list.hasMore} />
        <LastScan outcome={count.outcome} />
        <SearchField
          placeholder={t('scan.typeCode')}
          value={typed}
          onChange={setTyped}
          onSubmit={submit}
          action={camera.action}
        />
        {camera.isOn && <TagCamera height={190} isQuiet onCode={scan} />}
        <ButtonRow
          actions={[
            {
              label: t('stocktakes.close'),
              isPrimary: report.shortages.length === 0,
              isDisabled: !list.data && !list.failure,
              onPress: close,
            },
          ]}
        />
        <CountedGroup
          caption={t('stocktakes.scanned')}
          footer={
            names.length > 1
              ? t('stocktakes.together', { names: names.join(', ') })
              : undefined
          }
          lines={count.scans
            .filter(({ code }) => cards.has(codeKey(code)))
            .reverse()}
          first={isDesk ? 7 : 3}
          renderLine={scanLine}
        />
      </>
      <>
        {!list.data && <Pending read={list} />}
        <CountedGroup
          caption={t('stocktakes.missing')}
          footer={t('stocktakes.missingHint')}
          lines={report.shortages}
          first={15}
          renderLine={({ itemId, article }) => (
            <PartLine
              key={itemId}
              {...partOf(article)}
              action={{
                icon: mdiCheckCircleOutline,
                label: t('stocktakes.countByHand', { code: article }),
                isDisabled: !article,
                onPress: () => count.countByHand(article),
              }}
            />
          )}
        />
      </>
    </Columns>
  );
}
