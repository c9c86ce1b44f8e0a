import { type ReactNode, useMemo } from 'react';
import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { whyDenied } from '@unbolt/data/rights';

import CrashNet from '@app/components/CrashNet';
import FailedScreen from '@app/components/FailedScreen';
import { ExitContext } from '@app/components/page/exit';
import KeyboardRoom from '@app/components/page/KeyboardRoom';
import PromptHost from '@app/components/prompts/PromptHost';
import SecondTapCover from '@app/components/SecondTapCover';
import { useMember } from '@app/data/session/member';
import type { Routes } from '@app/routes';

import { screens } from './screens';
import { useWayHome } from './useWayHome';

/** What every screen gets: its right checked, a way back, dialogs, and a net for crashes. */
export default function ScreenFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const member = useMember();
  const wayHome = useWayHome(route.name);
  const { right = 'member', isModal } = screens[route.name as keyof Routes];
  const denial = whyDenied(member, right);

  const exit = useMemo(() => {
    const routes = navigation.getState()?.routes ?? [];
    const beneath =
      routes[routes.findIndex(({ key }) => key === route.key) - 1];
    if (!beneath) return undefined;
    const title = screens[beneath.name as keyof Routes]?.entrance?.title;
    return {
      kind: 'back' as const,
      label: t(title ?? 'common.back'),
      // goBack would only close the card beside a list.
      leave: () => navigation.dispatch(StackActions.pop()),
    };
  }, [navigation, route.key, t]);

  return (
    <KeyboardRoom role={isModal ? undefined : 'main'} isSheet={isModal}>
      <ExitContext value={exit ?? wayHome}>
        {/* New rights empty the cache, so the screen starts over and reads again. */}
        <PromptHost key={`${member.role} ${member.enabledSections.join()}`}>
          <CrashNet>
            {denial ? <FailedScreen failure={{ code: denial }} /> : children}
          </CrashNet>
        </PromptHost>
      </ExitContext>
      {!isModal && <SecondTapCover />}
    </KeyboardRoom>
  );
}
