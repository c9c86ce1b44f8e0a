import type { Store } from '@reduxjs/toolkit';

import type { Input, Reply, RouteName } from '@unbolt/data/api';
import type { Tokens } from '@unbolt/data/auth/schema';

import type { Device } from '@app/device/Device';

import { reachabilityChanged } from './connectivity';
import { failureOf, RequestError, sessionExpired } from './Failure';
import { type Envelope, sendRequest } from './http';
import {
  accountLoaded,
  sessionEnded,
  type SessionState,
  signedIn,
} from './session/slice';

const REFRESH_TOKEN = 'refresh-token';

const isUnauthorized = (error: unknown) =>
  error instanceof RequestError && error.failure.status === 401;

/** Calls the server as the signed-in member, and keeps their tokens fresh. */
export class ApiClient {
  private accessToken?: Promise<string>;

  constructor(
    private readonly device: Pick<Device, 'connection' | 'storage'>,
    private readonly getStore: () => Store<{ session: SessionState }>,
  ) {}

  private get session() {
    return this.getStore().getState().session;
  }

  async request<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    {
      key,
      companyId = this.session.companyId ?? undefined,
      ...options
    }: Pick<Envelope, 'isFile' | 'transfer'> & {
      key?: string;
      companyId?: string;
    } = {},
  ): Promise<Reply<Name>> {
    const { serverUrl, deviceId, account } = this.session;
    const send = async (token: Promise<string>) => {
      const headers = {
        Authorization: `Bearer ${await token}`,
        'X-Company-Id': companyId,
        'X-Device-Id': deviceId,
        'Idempotency-Key': key,
      };
      // What one user began is never sent as the next one.
      if (this.session.account?.user.id !== account?.user.id)
        throw sessionExpired();
      return this.send(name, input, { ...options, serverUrl, headers });
    };

    const token = this.token();
    try {
      return await send(token);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (this.accessToken === token) this.accessToken = undefined;
      return send(this.token());
    }
  }

  /** One refresh runs at a time, and every caller shares it. */
  token(): Promise<string> {
    this.accessToken ??= this.withRefreshToken(() => this.refresh()).catch(
      (error: unknown) => {
        this.accessToken = undefined;
        // Only a definite refusal ends a session; a lost reply does not.
        if (isUnauthorized(error))
          this.getStore().dispatch(sessionEnded('expired'));
        throw error;
      },
    );
    return this.accessToken;
  }

  /** Another tab has changed who is signed in. */
  forgetToken(): void {
    this.accessToken = undefined;
  }

  async reloadAccount(): Promise<void> {
    const account = await this.request('getAccount', {});
    this.getStore().dispatch(accountLoaded(account));
  }

  signIn(serverUrl: string, login: string, password: string): Promise<void> {
    return this.withRefreshToken(async () => {
      const useCookie = !this.device.storage.keychain;
      const { phoneModel } = this.device.connection;
      const credentials = { login, password, useCookie, phoneModel };
      const tokens = await this.send('signIn', credentials, { serverUrl });
      const account = await this.adopt(serverUrl, tokens);
      this.accessToken = Promise.resolve(tokens.token);
      this.getStore().dispatch(signedIn({ serverUrl, account }));
    });
  }

  signOut(): Promise<void> {
    const { serverUrl } = this.session;
    this.accessToken = undefined;
    this.getStore().dispatch(sessionEnded('signedOut'));
    return this.withRefreshToken(async () => {
      const refreshToken = await this.readRefreshToken();
      await this.device.storage.keychain?.remove(REFRESH_TOKEN);
      // With no connection the device still forgets the session.
      await this.send('signOut', { refreshToken }, { serverUrl }).catch(
        () => {},
      );
    });
  }

  private async refresh(): Promise<string> {
    const { serverUrl, account: known } = this.session;
    if (!known) throw sessionExpired();
    const refreshToken = await this.readRefreshToken();
    const tokens = await this.send('refresh', { refreshToken }, { serverUrl });
    const account = await this.adopt(serverUrl, tokens).catch(error => {
      // A phone that slept in between has outlived the new access token, not its session.
      throw isUnauthorized(error)
        ? new RequestError({ code: 'offline' })
        : error;
    });
    // Tabs share the cookie, and another may have signed in as somebody else.
    if (account.user.id !== known.user.id) throw sessionExpired();
    this.getStore().dispatch(accountLoaded(account));
    return tokens.token;
  }

  /** Using the access token spends the old refresh token, so the new one is kept first. */
  private async adopt(serverUrl: string, { token, refreshToken }: Tokens) {
    if (refreshToken) {
      await this.device.storage.keychain?.write(REFRESH_TOKEN, refreshToken);
    }
    const headers = { Authorization: `Bearer ${token}` };
    return this.send('getAccount', {}, { serverUrl, headers });
  }

  private readRefreshToken() {
    return this.device.storage.keychain?.read(REFRESH_TOKEN);
  }

  private withRefreshToken<Result>(task: () => Promise<Result>) {
    return this.device.storage.exclusively(REFRESH_TOKEN, task);
  }

  private async send<Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    envelope: Envelope,
  ) {
    let isOnline = true;
    try {
      return await sendRequest(this.device.connection, name, input, envelope);
    } catch (error) {
      isOnline = failureOf(error).code !== 'offline';
      throw error;
    } finally {
      this.getStore().dispatch(reachabilityChanged(isOnline));
    }
  }
}
