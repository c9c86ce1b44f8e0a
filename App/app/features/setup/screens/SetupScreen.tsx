import { useTranslation } from 'react-i18next';

import { useUncached } from '@app/data/hooks/useUncached';
import ShutDoor from '@app/features/auth/components/ShutDoor';
import type { Door } from '@app/features/auth/Door';
import { useDoor } from '@app/features/auth/hooks/useDoor';
import type { Language } from '@app/locales/createI18n';

import Wizard from '../components/Wizard';

export default function SetupScreen(door: Door) {
  const { i18n } = useTranslation();
  const { knock } = useDoor(door);
  const read = useUncached(() =>
    knock('openSetup', {
      language: i18n.language as Language,
      deviceTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  );
  return read.data ? (
    <Wizard door={door} choices={read.data} />
  ) : (
    <ShutDoor purpose="setup" read={read} onLeave={door.leave} />
  );
}
