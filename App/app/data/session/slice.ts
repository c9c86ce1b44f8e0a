import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dequal } from 'dequal';

import type { Account } from '@unbolt/data/auth/schema';
import { newId } from '@unbolt/data/records/record';

export interface SessionState {
  deviceId: string;
  serverUrl: string;
  account: Account | null;
  companyId: string | null;
  /** The login of a session that expired, offered again at sign-in. */
  expiredLogin: string | null;
}

const onlyCompany = ({ memberships }: Account) =>
  memberships.length === 1 ? (memberships[0]?.companyId ?? null) : null;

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
      companyId: onlyCompany(payload.account),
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
      const { email, phone } = state.account.user;
      state.expiredLogin = payload === 'expired' ? (email ?? phone) : null;
      state.account = null;
      state.companyId = null;
    },
  },
  selectors: {
    selectSession: state => state,
    selectMember: ({ account, companyId }) =>
      account?.memberships.find(member => member.companyId === companyId),
  },
});

export const { signedIn, accountLoaded, companyChosen, sessionEnded } =
  sessionSlice.actions;
export const { selectSession, selectMember } = sessionSlice.selectors;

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
