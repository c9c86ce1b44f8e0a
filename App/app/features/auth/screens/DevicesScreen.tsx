import { useTranslation } from 'react-i18next';

import { mdiCellphone, mdiLogout, mdiMonitor } from '@mdi/js';

import type { SignedInDevice } from '@unbolt/data/auth/schema';

import FailureBanner from '@app/components/FailureBanner';
import Group from '@app/components/Group';
import IconButton from '@app/components/IconButton';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Pending from '@app/components/Pending';
import { usePrompts } from '@app/components/prompts/prompts';
import Row from '@app/components/Row';
import { useUncached } from '@app/data/hooks/useUncached';
import { useRuntime } from '@app/data/Runtime';
import { useFormat } from '@app/hooks/useFormat';
import { useRefusal } from '@app/hooks/useRefusal';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { confirm } = usePrompts();
  const { moment } = useFormat();
  const { failure, attempt } = useRefusal();
  const read = useUncached(() => client.request('listDevices', {}));
  const current = read.data?.data.find(device => device.isCurrent);
  const others = read.data?.data.filter(device => !device.isCurrent) ?? [];
  const look = ({ name, isPhone }: SignedInDevice) => ({
    label: name || t('auth.devices.unnamed'),
    icon: isPhone ? mdiCellphone : mdiMonitor,
  });

  const signOut = (title: string, id?: string) => async () => {
    const isSure = await confirm({
      title: `${title}?`,
      text: t('auth.devices.signOutText'),
      action: t('auth.signOut'),
      isDestructive: true,
    });
    if (!isSure) return;
    await attempt(() =>
      client.request('signOutDevices', { id }).then(read.retry),
    );
  };

  return (
    <Sheet title={t('auth.devices.title')} exitLabel={t('common.close')}>
      <SheetBody>
        {!read.data && <Pending read={read} />}
        <FailureBanner failure={failure} />
        <Group
          footer={others.length > 0 ? undefined : t('auth.devices.noOthers')}
        >
          {current && <Row {...look(current)} detail={t('settings.device')} />}
        </Group>
        <Group caption={t('auth.devices.others')}>
          {others.map(device => {
            const label = t('auth.devices.signOut', {
              name: look(device).label,
            });
            return (
              <Row
                key={device.id}
                {...look(device)}
                detail={t('auth.devices.usedAt', {
                  moment: moment(device.usedAt),
                })}
                trailing={
                  <IconButton
                    icon={mdiLogout}
                    ink="danger"
                    label={label}
                    onPress={signOut(label, device.id)}
                  />
                }
              />
            );
          })}
        </Group>
        <Group>
          {others.length > 0 && (
            <Row
              label={t('auth.devices.signOutAll')}
              ink="danger"
              onPress={signOut(t('auth.devices.signOutAll'))}
            />
          )}
        </Group>
      </SheetBody>
    </Sheet>
  );
}
