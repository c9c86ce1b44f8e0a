import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exit } from '@app/components/page/exit';
import { useEntrances } from '@app/hooks/useEntrances';
import { useIsDesk } from '@app/hooks/useIsDesk';
import type { Routes } from '@app/routes';

import { screens } from './screens';

/** On a phone, a section that a link or a reload opened has no tab and no screen beneath it. */
export function useWayHome(screen: string): Exit | undefined {
  const { t } = useTranslation();
  const entrances = useEntrances();
  const isDesk = useIsDesk();
  return useMemo(() => {
    const [own, home] = [screen, 'Home'].map(name =>
      entrances.find(entrance => entrance.screen === name),
    );
    // A section that is closed to this member is not among their entrances.
    const isSection = screens[screen as keyof Routes].entrance !== undefined;
    return !isDesk && home && isSection && own?.tabPosition === undefined
      ? { kind: 'back', label: t(home.title), leave: home.open }
      : undefined;
  }, [entrances, isDesk, screen, t]);
}
