import { useContext } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { mdiKeyChange, mdiPause, mdiPlay, mdiTrashCanOutline } from '@mdi/js';

import type { Feed } from '@unbolt/data/feeds/schema';

import type { Action } from '@app/components/Action';
import { ExitContext } from '@app/components/page/exit';
import { usePrompts } from '@app/components/prompts/prompts';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';

export function useFeedActions({ id, marketplace }: Feed) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = usePrompts();
  const { tellFailure } = useNotices();
  const exit = useContext(ExitContext);
  const isDisabled = !useIsOnline();
  const saving = useCommand('saveFeed');
  const replacing = useCommand('replaceFeedLink');
  const deleting = useCommand('deleteFeed');

  // Each of these can take listings down, so it asks first.
  const grave = (
    step: 'pause' | 'replace' | 'remove',
    icon: string,
    run: () => Promise<unknown>,
  ): Action => ({
    label: t(`feeds.${step}.action`),
    icon,
    isDisabled,
    isDestructive: step === 'remove',
    async onPress() {
      const isSure = await confirm({
        title: t(`feeds.${step}.title`),
        text: t(`feeds.${step}.text`),
        action: t(`feeds.${step}.action`),
        isDestructive: true,
      });
      if (isSure) await run().catch(tellFailure);
    },
  });

  return {
    edit: {
      label: t('common.edit'),
      isDisabled,
      onPress: () => navigate('FeedEditor', { id, marketplace }),
    },
    resume: {
      label: t('feeds.resume'),
      icon: mdiPlay,
      isPrimary: true,
      isDisabled,
      isBusy: saving.isRunning,
      onPress: () => saving.run({ id, paused: false }).catch(tellFailure),
    },
    pause: grave('pause', mdiPause, () => saving.run({ id, paused: true })),
    replace: grave('replace', mdiKeyChange, () => replacing.run({ id })),
    remove: grave('remove', mdiTrashCanOutline, async () => {
      await deleting.run({ id });
      exit?.leave();
    }),
  } satisfies Record<string, Action>;
}
