import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiUndo } from '@mdi/js';

import type { CashRow } from '@unbolt/data/cash/schema';
import { whyCashStays } from '@unbolt/data/cash/undoing';

import Banner from '@app/components/Banner';
import Button from '@app/components/Button';
import Facts from '@app/components/Facts';
import FailureBanner from '@app/components/FailureBanner';
import Figures from '@app/components/Figures';
import OfflineBanner from '@app/components/OfflineBanner';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Pending from '@app/components/Pending';
import { usePrompts } from '@app/components/prompts/prompts';
import { useFailureText } from '@app/components/useFailureText';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useRead } from '@app/data/hooks/useRead';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';
import type { Routes } from '@app/routes';

import { useEntryWords } from '../hooks/useEntryWords';

export default function CashEntryScreen({ id }: Routes['CashEntry']) {
  const { t } = useTranslation();
  const read = useRead('getCashEntry', { id });
  return (
    <Sheet title={t('cash.entry')} exitLabel={t('common.close')}>
      {read.data ? <EntryDetails entry={read.data} /> : <Pending read={read} />}
    </Sheet>
  );
}

function EntryDetails({ entry }: { entry: CashRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const format = useFormat();
  const words = useEntryWords();
  const wordFailure = useFailureText();
  const isOnline = useIsOnline();
  const reversal = useCommand('reverseCashEntry');
  const { failure, attempt } = useRefusal();
  const obstacle = whyCashStays(entry);

  async function reverse() {
    const isSure = await confirm({
      title: t('cash.reverseTitle', { amount: words.amount(entry) }),
      text: t('cash.reverseText'),
      action: t('cash.reverse'),
      isDestructive: true,
    });
    if (!isSure) return;
    await reversal.run({ id: entry.id });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SheetBody>
      <OfflineBanner />
      <FailureBanner failure={failure} />
      <Figures
        figures={[
          {
            label: words.title(entry),
            value: words.amount(entry),
            ink: words.ink(entry),
          },
        ]}
      />
      <Facts
        facts={[
          { label: t('cash.time'), value: format.moment(entry.at) },
          {
            label: t('cash.method'),
            value: t(`cash.methods.${entry.method}`),
          },
          { label: t('cash.desk'), value: entry.deskName },
          { label: t('cash.customer'), value: entry.customerName },
          { label: t('cash.author'), value: entry.authorName },
          { label: t('cash.note'), value: entry.note },
        ]}
      />
      {obstacle ? (
        <Banner tone="secondary" text={wordFailure({ code: obstacle })} />
      ) : (
        <Button
          label={t('cash.reverse')}
          icon={mdiUndo}
          isDestructive
          isBusy={reversal.isRunning}
          isDisabled={!isOnline}
          onPress={() => attempt(reverse)}
        />
      )}
    </SheetBody>
  );
}
