import type { FastifyReply, FastifyRequest } from 'fastify';

import type { AccountRouteName, ParsedInput, Reply } from '@unbolt/data/api';
import type { Tokens } from '@unbolt/data/auth/schema';

import type { Gatekeeper } from './Gatekeeper';
import { REFRESH_LIFE_MS, type Sessions } from './Sessions';

export type AccountHandlers = {
  [Name in AccountRouteName]: (
    input: ParsedInput<Name>,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => Promise<Reply<Name>>;
};

const COOKIE = 'unbolt_refresh';

export const bearerToken = ({ headers }: FastifyRequest) =>
  headers.authorization?.replace(/^Bearer +/i, '') ?? '';

const cookieToken = ({ server, headers }: FastifyRequest) =>
  server.parseCookie(headers.cookie ?? '')[COOKIE] ?? '';

export function accountHandlers(
  sessions: Sessions,
  gatekeeper: Gatekeeper,
  isHttps: boolean,
): AccountHandlers {
  function setCookie(reply: FastifyReply, value: string, lifeMs: number) {
    const cookie = reply.server.serializeCookie(COOKIE, value, {
      path: '/api/auth',
      httpOnly: true,
      sameSite: 'strict',
      secure: isHttps || reply.request.protocol === 'https',
      maxAge: lifeMs / 1000,
    });
    void reply.header('set-cookie', cookie);
  }

  function asCookie(reply: FastifyReply, tokens: Required<Tokens>): Tokens {
    setCookie(reply, tokens.refreshToken, REFRESH_LIFE_MS);
    return { token: tokens.token };
  }

  return {
    async signIn({ login, password, useCookie }, request, reply) {
      const tokens = await sessions.signIn(login, password, request.ip);
      return useCookie ? asCookie(reply, tokens) : tokens;
    },

    async refresh({ refreshToken }, request, reply) {
      return refreshToken === undefined
        ? asCookie(reply, await sessions.refresh(cookieToken(request)))
        : sessions.refresh(refreshToken);
    },

    async signOut({ refreshToken }, request, reply) {
      const userId = await sessions.end(refreshToken ?? cookieToken(request));
      if (userId) gatekeeper.forget(userId);
      if (refreshToken === undefined) setCookie(reply, '', 0);
      return {};
    },

    async getAccount(_input, request) {
      const { user, memberships } = await gatekeeper.identify(
        bearerToken(request),
      );
      return { user, memberships };
    },
  };
}
