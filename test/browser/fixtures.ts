import { fileURLToPath } from 'node:url';

import { expect, test as base } from '@playwright/test';

import { StandInProvider } from '../../dev/provider/StandInProvider';
import { buttonName } from '../support/buttonName';
import { startRealServer } from '../support/realServer';

export { expect };

export const desk = { viewport: { width: 1440, height: 900 } };

export const webRoot = fileURLToPath(
  new URL('../../App/web/dist', import.meta.url),
);

/** Journeys run the production web build against the real server, each in a new company. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startRealServer({
        webRoot,
        privateNetworks: ['127.0.0.1'],
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  company: async ({ server }, provide) => provide(await server.newCompany()),

  async context({ context }, provide) {
    const crashes = [];
    context.on('weberror', error => crashes.push(error.error()));
    await provide(context);
    expect(crashes).toEqual([]);
  },

  async provider({}, provide) {
    const provider = await StandInProvider.start();
    await provide(provider);
    await provider.stop();
  },

  /** Opens a page on another device. */
  async anotherDevice({ browser }, provide) {
    const contexts = [];
    await provide(async options => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export const button = (page, name) =>
  page.getByRole('button', { name: buttonName(name), exact: true });
export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front: covered screens stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Sheets stack, so the last button of a name is the one in front. */
export const tap = (page, name) => button(page, name).last().click();
export const pick = (page, name) =>
  page.getByRole('menuitem', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function signIn(page, { login, password }, path = '/') {
  await page.goto(path);
  await field(page, 'Email or phone').fill(login);
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
  await expect(field(page, 'Password')).toBeHidden();
}
