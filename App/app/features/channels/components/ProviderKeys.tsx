import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mdiContentCopy, mdiEyeOutline } from '@mdi/js';

import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useIsOnline } from '@app/data/connectivity';
import { useCommand } from '@app/data/hooks/useCommand';
import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';
import { useDevice } from '@app/device/Device';
import type { Attempt } from '@app/hooks/useRefusal';

interface Props {
  id: string;
  eventUrl: string;
  attempt: Attempt;
}

const HIDDEN = '•'.repeat(24);

/** What a manager hands to a gateway channel's provider. */
export default function ProviderKeys({ id, eventUrl, attempt }: Props) {
  const { t } = useTranslation();
  const { tell } = useNotices();
  const runtime = useRuntime();
  const { clipboard } = useDevice();
  const { confirm } = usePrompts();
  const isOnline = useIsOnline();
  const replacing = useCommand('replaceChannelSecret');
  const [secret, setSecret] = useState<string | null>();

  // Asked past the cache, which would keep the secret on the device's disk.
  async function show() {
    const { request } = runtime.workspace().visit;
    setSecret((await request('getChannelSecret', { channelId: id })).secret);
  }

  async function replace() {
    const isSure = await confirm({
      title: t('channels.gateway.replaceTitle'),
      text: t('channels.gateway.replaceText'),
      action: t('channels.gateway.replaceAction'),
      isDestructive: true,
    });
    if (!isSure) return;
    setSecret(undefined);
    await replacing.run({ id });
    await show();
  }

  const copyButton = (label: string, text: string) => (
    <IconButton
      icon={mdiContentCopy}
      label={label}
      onPress={() =>
        attempt(async () => {
          await clipboard.copyText(text);
          tell(t('channels.gateway.copied'));
        })
      }
    />
  );

  return (
    <Group
      caption={t('channels.gateway.forProvider')}
      footer={t('channels.gateway.footer')}
    >
      <Row
        label={t('channels.gateway.eventUrl')}
        detail={eventUrl}
        trailing={copyButton(t('channels.gateway.copyEventUrl'), eventUrl)}
      />
      <Row
        label={t('channels.gateway.secret')}
        detail={
          secret === null
            ? t('channels.faults.secret_lost')
            : (secret ?? HIDDEN)
        }
        trailing={
          secret ? (
            copyButton(t('channels.gateway.copySecret'), secret)
          ) : (
            <IconButton
              icon={mdiEyeOutline}
              label={t('channels.gateway.showSecret')}
              isDisabled={!isOnline}
              onPress={() => attempt(show)}
            />
          )
        }
      />
      <Row
        label={t('channels.gateway.replace')}
        ink="danger"
        isDisabled={!isOnline}
        onPress={() => attempt(replace)}
      />
    </Group>
  );
}
