import { lazy, Suspense, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Spinner from '@app/components/Spinner';
import { useRuntime } from '@app/data/Runtime';
import { BookmarkContext, useBookmark } from '@app/data/session/Bookmark';
import { MemberContext } from '@app/data/session/member';
import {
  companyChosen,
  selectAuthor,
  selectMember,
  selectSession,
} from '@app/data/session/slice';
import { selectReadyFor } from '@app/data/syncStatus';
import type { SignIn } from '@app/features/auth/Door';
import { useArrival } from '@app/features/auth/hooks/useArrival';
import CompanyPickerScreen from '@app/features/auth/screens/CompanyPickerScreen';
import SignInScreen from '@app/features/auth/screens/SignInScreen';
import { useNotifications } from '@app/features/notifications/hooks/useNotifications';
import ClaimGate from '@app/features/setup/components/ClaimGate';
import { useWidget } from '@app/features/widget/hooks/useWidget';

const Navigation = lazy(() => import('./Navigation'));
const doors = {
  setup: lazy(() => import('@app/features/setup/screens/SetupScreen')),
  join: lazy(() => import('@app/features/members/screens/JoinScreen')),
  reset: lazy(() => import('@app/features/auth/screens/ResetPasswordScreen')),
};

/** Navigation starts after sign-in, so a link that was opened before it still lands. */
export default function SessionGate({
  saveState,
}: {
  saveState(): Promise<unknown>;
}) {
  const { client } = useRuntime();
  const dispatch = useDispatch();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const { account } = useSelector(selectSession);
  const { arrival, arrive, leave } = useArrival(Boolean(account));
  const member = useSelector(selectMember);
  const isReady = useSelector(selectReadyFor) === useSelector(selectAuthor);
  const bookmark = useBookmark();
  useNotifications();
  useWidget();

  // The form stays until the session is on disk, or a quick reload would lose it.
  const signIn: SignIn = async (serverUrl, { login, password, companyId }) => {
    setIsSigningIn(true);
    try {
      // A one-time link may be opened where somebody is signed in.
      if (account) await client.signOut();
      await client.signIn(serverUrl, login, password);
      if (companyId) dispatch(companyChosen(companyId));
      await saveState();
      leave();
    } finally {
      setIsSigningIn(false);
    }
  };

  if (arrival?.link) {
    const { purpose, secret } = arrival.link;
    const Door = doors[purpose];
    const door = { serverUrl: arrival.serverUrl, secret, signIn, leave };
    return (
      <Suspense fallback={<Spinner />}>
        <Door key={secret} {...door} />
      </Suspense>
    );
  }
  if (!account || isSigningIn) {
    return (
      <ClaimGate>
        {/* Another server starts an empty form, so nothing typed for the last one goes there. */}
        <SignInScreen
          key={arrival?.serverUrl}
          offeredServer={arrival?.serverUrl}
          signIn={signIn}
          onScan={arrive}
        />
      </ClaimGate>
    );
  }
  if (!member) return <CompanyPickerScreen memberships={account.memberships} />;
  if (!isReady) return <Spinner />;
  return (
    <MemberContext value={member}>
      <Suspense fallback={<Spinner />}>
        <BookmarkContext value={bookmark}>
          <Navigation key={member.id} bookmark={bookmark} />
        </BookmarkContext>
      </Suspense>
    </MemberContext>
  );
}
