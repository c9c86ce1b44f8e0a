import type { FastifyRequest } from 'fastify';

import type { authRoutes } from '@unbolt/data/auth/routes';
import type { Tokens } from '@unbolt/data/auth/schema';
import { refuse } from '@unbolt/data/Problem';

import type { Exchange, HandlersFor } from '../../http/Handlers';
import { isClaimed } from '../setup/claim';
import { labelDevice } from './devices';
import { REFRESH_LIFE_MS } from './Sessions';

const COOKIE = 'unbolt_refresh';

export const bearerToken = ({ headers }: FastifyRequest) =>
  headers.authorization?.replace(/^Bearer +/i, '') ?? '';

export const callerOf = ({ gatekeeper, request }: Exchange) =>
  gatekeeper.identify(bearerToken(request));

const cookieToken = ({ server, headers }: FastifyRequest) =>
  server.parseCookie(headers.cookie ?? '')[COOKIE] ?? '';

function setCookie(
  { request, reply, publicUrl }: Exchange,
  value: string,
  lifeMs: number,
) {
  const cookie = reply.server.serializeCookie(COOKIE, value, {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl().startsWith('https:') || request.protocol === 'https',
    maxAge: lifeMs / 1000,
  });
  void reply.header('set-cookie', cookie);
}

function asCookie(exchange: Exchange, tokens: Required<Tokens>): Tokens {
  setCookie(exchange, tokens.refreshToken, REFRESH_LIFE_MS);
  return { token: tokens.token };
}

export const authHandlers: HandlersFor<typeof authRoutes> = {
  async signIn(exchange, { login, password, useCookie, phoneModel }) {
    const { database, sessions, request } = exchange;
    if (!(await isClaimed(database.sql))) refuse('server_unclaimed');
    const tokens = await sessions.start(
      await sessions.prove(login, password, request.ip),
      labelDevice(phoneModel, request.headers['user-agent']),
    );
    return useCookie ? asCookie(exchange, tokens) : tokens;
  },

  async refresh(exchange, { refreshToken }) {
    const { sessions, request } = exchange;
    return refreshToken === undefined
      ? asCookie(exchange, await sessions.refresh(cookieToken(request)))
      : sessions.refresh(refreshToken);
  },

  async signOut(exchange, { refreshToken }) {
    const { sessions, gatekeeper, request } = exchange;
    const userId = await sessions.end(refreshToken ?? cookieToken(request));
    if (userId) gatekeeper.forget(userId);
    if (refreshToken === undefined) setCookie(exchange, '', 0);
    return {};
  },

  async getAccount(exchange) {
    const { user, memberships } = await callerOf(exchange);
    return { user, memberships };
  },
};
