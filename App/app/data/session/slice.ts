import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dequal } from 'dequal';

import type { Account } from '@unbolt/data/auth/schema';
import { newId } from '@unbolt/data/records/record';

export interface SessionState {
  deviceId: string;
  serverUrl: string;
  account: Account | null;
  /** It outlasts an expired session, so that the same person returns to it. */
  companyId: string | null;
  /** The login of a session that expired, offered again at sign-in. */
  expiredLogin: string | null;
}

const onlyCompany = ({ memberships }: Account) =>
  memberships.length === 1 ? (memberships[0]?.companyId ?? null) : null;

const loginOf = ({ user }: Account) => user.email ?? user.phone;

function companyLeft({ expiredLogin, companyId }: SessionState, of: Account) {
  const isMember = of.memberships.some(each => each.companyId === companyId);
  return isMember && expiredLogin === loginOf(of) ? companyId : null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    deviceId: newId(),
    serverUrl: '',
    account: null,
    companyId: null,
    expiredLogin: null,
  }),
  reducers: {
    signedIn: (
      state,
      { payload }: PayloadAction<{ serverUrl: string; account: Account }>,
    ) => ({
      ...state,
      ...payload,
      companyId:
        companyLeft(state, payload.account) ?? onlyCompany(payload.account),
      expiredLogin: null,
    }),
    accountLoaded(state, { payload }: PayloadAction<Account>) {
      // A slow reply may be about whoever was signed in before.
      const isCurrent = state.account?.user.id === payload.user.id;
      if (isCurrent && !dequal(state.account, payload)) state.account = payload;
    },
    companyChosen(state, { payload }: PayloadAction<string>) {
      state.companyId = payload;
    },
    sessionEnded(state, { payload }: PayloadAction<'expired' | 'signedOut'>) {
      if (!state.account) return;
      if (payload === 'expired') state.expiredLogin = loginOf(state.account);
      else state.companyId = null;
      state.account = null;
    },
  },
  selectors: {
    selectSession: state => state,
    selectIsExpired: state => state.expiredLogin !== null,
    selectMember: ({ account, companyId }) =>
      account?.memberships.find(member => member.companyId === companyId),
  },
});

export const { signedIn, accountLoaded, companyChosen, sessionEnded } =
  sessionSlice.actions;
export const { selectSession, selectIsExpired, selectMember } =
  sessionSlice.selectors;

/** The server, user and company that an edit made now belongs to. */
export function selectAuthor(state: { session: SessionState }): string {
  const member = selectMember(state);
  if (!member) return '';
  return [state.session.serverUrl, member.userId, member.companyId].join(' ');
}

/** Whose data the caches hold, and under which rights. When it changes they are rebuilt. */
export function selectScope(state: { session: SessionState }): string {
  const member = selectMember(state);
  if (!member) return '';
  return [selectAuthor(state), member.role, member.enabledSections].join(' ');
}
