import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiUndo } from '@mdi/js';

import { whyCashStays } from '@unbolt/data/cash/undoing';

import Banner from '@app/components/Banner';
import Button from '@app/components/Button';
import Facts from '@app/components/Facts';
import FailureBanner from '@app/components/FailureBanner';
import Figures from '@app/components/Figures';
import OfflineBanner from '@app/components/OfflineBanner';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import { usePrompts } from '@app/components/prompts/prompts';
import { useFailureText } from '@app/components/useFailureText';
import { useIsOnline } from '@app/data/connectivity';
import { type Failure, failureOf } from '@app/data/Failure';
import { useCommand } from '@app/data/hooks/useCommand';
import { useFormat } from '@app/hooks/useFormat';
import type { Routes } from '@app/routes';

import { useEntryWords } from '../hooks/useEntryWords';

export default function CashEntryScreen({ entry }: Routes['CashEntry']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const format = useFormat();
  const words = useEntryWords();
  const wordFailure = useFailureText();
  const isOnline = useIsOnline();
  const reversal = useCommand('reverseCashEntry');
  const [failure, setFailure] = useState<Failure>();
  const obstacle = whyCashStays(entry);

  async function reverse() {
    const isSure = await confirm({
      title: t('cash.reverseTitle', { amount: words.amount(entry) }),
      text: t('cash.reverseText'),
      action: t('cash.reverse'),
      isDestructive: true,
    });
    if (!isSure) return;
    try {
      await reversal.run({ id: entry.id });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setFailure(failureOf(error));
    }
  }

  return (
    <Sheet title={t('cash.entry')} exitLabel={t('common.close')}>
      <SheetBody>
        <OfflineBanner />
        {failure && <FailureBanner failure={failure} />}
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
            onPress={reverse}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
