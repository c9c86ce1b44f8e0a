import { lazy, Suspense, useState } from 'react';
import { useSelector } from 'react-redux';

import Spinner from '@app/components/Spinner';
import { useRuntime } from '@app/data/Runtime';
import { MemberContext } from '@app/data/session/member';
import {
  selectAuthor,
  selectMember,
  selectSession,
} from '@app/data/session/slice';
import { selectReadyFor } from '@app/data/syncStatus';
import CompanyPickerScreen from '@app/features/auth/screens/CompanyPickerScreen';
import SignInScreen from '@app/features/auth/screens/SignInScreen';

const Navigation = lazy(() => import('./Navigation'));

/** Navigation starts after sign-in, so a link that was opened before it still lands. */
export default function SessionGate({
  saveState,
}: {
  saveState(): Promise<unknown>;
}) {
  const { client } = useRuntime();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const { account } = useSelector(selectSession);
  const member = useSelector(selectMember);
  const isReady = useSelector(selectReadyFor) === useSelector(selectAuthor);
  // The URL belongs to the first visit; whoever comes next in this window starts at Home.
  const [visit, setVisit] = useState({ memberId: member?.id, isLater: false });
  if (visit.memberId !== member?.id) {
    setVisit({
      memberId: member?.id,
      isLater: visit.isLater || Boolean(visit.memberId),
    });
  }

  // The form stays until the session is on disk, or a quick reload would lose it.
  const signIn: typeof client.signIn = async (...credentials) => {
    setIsSigningIn(true);
    try {
      await client.signIn(...credentials);
      await saveState();
    } finally {
      setIsSigningIn(false);
    }
  };

  if (!account || isSigningIn) return <SignInScreen signIn={signIn} />;
  if (!member) return <CompanyPickerScreen memberships={account.memberships} />;
  if (!isReady) return <Spinner />;
  return (
    <MemberContext value={member}>
      <Suspense fallback={<Spinner />}>
        <Navigation key={member.id} startsAtHome={visit.isLater} />
      </Suspense>
    </MemberContext>
  );
}
