import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiArchiveArrowDownOutline } from '@mdi/js';

import type { Deal } from '@unbolt/data/deals/schema';
import {
  allows,
  type DealAction,
  refusalParams,
  whyNot,
} from '@unbolt/data/deals/steps';

import { type Action, offered } from '@app/components/Action';
import { usePrompts } from '@app/components/prompts/prompts';
import { useFailureText } from '@app/components/useFailureText';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useAsker } from '@app/hooks/useAsker';
import { useFormat } from '@app/hooks/useFormat';
import type { Attempt } from '@app/hooks/useRefusal';

/** A deal's one next step, its other steps, and why Step back is off where that is not plain. */
export function useDealActions(deal: Deal, attempt: Attempt) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = usePrompts();
  const { money } = useFormat();
  const word = useFailureText();
  const asker = useAsker();
  const isOnline = useIsOnline();
  const commands = {
    reserve: useCommand('reserveDeal'),
    issue: useCommand('issueDeal'),
    stepBack: useCommand('stepBackDeal'),
    archive: useCommand('archiveDeal'),
    restore: useCommand('restoreDeal'),
  };
  const { id, version, status } = deal;

  const send = (name: keyof typeof commands) => ({
    isBusy: commands[name].isRunning,
    onPress: () => commands[name].run({ id, version }),
  });
  const step = (action: DealAction | 'restore', look: Action): Action => ({
    ...look,
    isDisabled:
      !isOnline ||
      (action !== 'restore' && Boolean(whyNot(deal, action, asker))),
    onPress: event => attempt(() => look.onPress(event)),
  });

  async function stepBack() {
    if (status === 'draft') return;
    const isSure = await confirm({
      title: t(`deals.undo.${status}.title`),
      text: t(`deals.undo.${status}.text`, { amount: money(deal.total) }),
      action: t('deals.stepBack'),
    });
    if (isSure) await send('stepBack').onPress();
  }

  const issue = step('issue', { label: t('deals.issue'), ...send('issue') });
  const [next] = offered([
    deal.archived &&
      step('restore', { label: t('common.unarchive'), ...send('restore') }),
    allows(deal, 'reserve') &&
      step('reserve', { label: t('deals.reserve'), ...send('reserve') }),
    allows(deal, 'pay') &&
      step('pay', {
        label: t('deals.payAmount', { amount: money(deal.total) }),
        onPress: () => navigate('Pay', { deal }),
      }),
    allows(deal, 'issue') && issue,
    !whyNot(deal, 'payOut', asker) &&
      step('payOut', {
        label: t('deals.payOutAmount', { amount: money(deal.refundDue) }),
        onPress: () => navigate('PayOut', { deal }),
      }),
  ]);
  const obstacle = whyNot(deal, 'stepBack', asker);

  return {
    next: next && { ...next, isPrimary: true },
    others: [
      step('stepBack', {
        label: t('deals.stepBack'),
        isBusy: commands.stepBack.isRunning,
        onPress: stepBack,
      }),
      next !== issue && issue,
      step('refund', {
        label: t('deals.refund'),
        onPress: () => navigate('Refund', { deal }),
      }),
    ],
    menu: [
      !whyNot(deal, 'archive', asker) &&
        step('archive', {
          label: t('common.archive'),
          icon: mdiArchiveArrowDownOutline,
          ...send('archive'),
        }),
    ],
    hint:
      obstacle &&
      status !== 'draft' &&
      word({ code: obstacle, params: refusalParams(deal) }),
  };
}
