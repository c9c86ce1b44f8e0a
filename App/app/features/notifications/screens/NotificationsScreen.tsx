import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Topic, topicsOpenTo } from '@unbolt/data/notifications/topics';

import FailureBanner from '@app/components/FailureBanner';
import SwitchField from '@app/components/form/SwitchField';
import Group from '@app/components/Group';
import Sheet from '@app/components/page/Sheet';
import SheetBody from '@app/components/page/SheetBody';
import Pending from '@app/components/Pending';
import { useRead } from '@app/data/hooks/useRead';
import { useSetter } from '@app/data/hooks/useSetter';
import { useMember } from '@app/data/session/member';
import { useRefusal } from '@app/hooks/useRefusal';

import DevicePermission from '../components/DevicePermission';

export default function NotificationsScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const read = useRead('getNotificationSwitches', {});
  const save = useSetter('switchNotifications');
  const { failure, attempt } = useRefusal();
  // A switch moves at once, and back if the server does not take it.
  const [flipped, setFlipped] = useState<Partial<Record<Topic, boolean>>>({});
  const flip = (topic: Topic, isOn?: boolean) =>
    setFlipped(others => ({ ...others, [topic]: isOn }));
  const topics = read.data?.topics;
  const open = topicsOpenTo(member);
  const saved =
    topics && open.find(each => flipped[each] === topics.includes(each));
  if (saved) flip(saved);

  const change = (topic: Topic) => (isOn: boolean) =>
    attempt(() => {
      flip(topic, isOn);
      return save({ topic, isOn }).catch((error: unknown) => {
        flip(topic);
        throw error;
      });
    });

  return (
    <Sheet title={t('notifications.title')} exitLabel={t('common.close')}>
      <SheetBody>
        <DevicePermission />
        <FailureBanner failure={failure} />
        {topics ? (
          <Group
            caption={t('notifications.tellMe')}
            footer={t('notifications.switchesHint')}
          >
            {open.map(topic => (
              <SwitchField
                key={topic}
                label={t(`notifications.topics.${topic}.title`)}
                detail={t(`notifications.topics.${topic}.hint`)}
                value={flipped[topic] ?? topics.includes(topic)}
                onChange={change(topic)}
              />
            ))}
          </Group>
        ) : (
          <Pending read={read} />
        )}
      </SheetBody>
    </Sheet>
  );
}
