import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exit } from '@app/components/page/exit';
import { useEntrances } from '@app/hooks/useEntrances';
import { useIsDesk } from '@app/hooks/useIsDesk';

/** On a phone, a section that a link or a reload opened has no tab and no screen beneath it. */
export function useWayHome(screen: string): Exit | undefined {
  const { t } = useTranslation();
  const entrances = useEntrances();
  const isDesk = useIsDesk();
  return useMemo(() => {
    const [own, home] = [screen, 'Home'].map(name =>
      entrances.find(entrance => entrance.screen === name),
    );
    return !isDesk && home && own && own.tabPosition === undefined
      ? { kind: 'back', label: t(home.title), leave: home.open }
      : undefined;
  }, [entrances, isDesk, screen, t]);
}
