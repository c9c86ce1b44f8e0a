import { PASSWORD } from '../support/realServer';
import { expect, field, heading, tap } from './fixtures';

/** The steps of a yard's first day. They need only a page and a link, so they work on any server. */

export const owner = {
  name: 'Olga Orlova',
  login: 'olga@example.com',
  password: PASSWORD,
};
export const clerk = {
  name: 'Anna Lis',
  login: 'anna@example.com',
  password: PASSWORD,
};

async function makeAccount(page, { name, login, password }, action) {
  await field(page, 'Your name').fill(name);
  await field(page, 'Email or phone').fill(login);
  await field(page, 'Password').fill(password);
  await tap(page, action);
  await expect(heading(page, 'Home')).toBeVisible();
}

/** From the wizard's first page to the owner's Home. */
export async function finishWizard(page) {
  await field(page, 'Company name').fill('North Yard');
  await tap(page, 'Next');
  await field(page, 'First warehouse').fill('Shed');
  await tap(page, 'Next');
  await makeAccount(page, owner, 'Create the company');
}

/** Reads the link off its sheet, and closes that. */
export async function takeLink(page) {
  const sheet = page.getByRole('dialog');
  const link = await sheet.getByText(/^http.*#/).textContent();
  await tap(sheet, 'Close');
  return link;
}

/** From the list of members. Gives the link. */
export async function inviteClerk(page) {
  await tap(page, 'Invite');
  await field(page, 'For').fill('Anna');
  await tap(page, 'Create');
  return takeLink(page);
}

export async function joinAsClerk(page, link) {
  await page.goto(link);
  await makeAccount(page, clerk, 'Join');
}
