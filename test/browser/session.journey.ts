import {
  button,
  desk,
  expect,
  field,
  heading,
  openTab,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';

test('a wrong password is named, a phone signs in however it is typed, and sign-out asks', async ({
  page,
  company,
}) => {
  const { password } = await company.add('warehouse', {
    login: '+79145550177',
  });
  await page.goto('/');
  await field(page, 'Email or phone').fill('8 (914) 555-01-77');
  await field(page, 'Password').fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'Wrong email, phone or password.',
  );

  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Home')).toBeVisible();
  expect(await page.context().cookies()).toMatchObject([
    { httpOnly: true, sameSite: 'Strict' },
  ]);

  await openTab(page, 'More');
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page, 'Cancel');
  await expect(shown(page, 'Warehouse worker')).toBeVisible();
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await field(page, 'Email or phone').fill('+7 914 555 0177');
  await field(page, 'Password').fill(password);
  await tap(page, 'Sign in');
  await expect(heading(page, 'Home')).toBeVisible();
});

test('an expired session returns to sign-in without an error code, and then to the open form', async ({
  page,
  server,
  company: { owner },
}) => {
  await page.setViewportSize(desk.viewport);
  await signIn(page, owner);
  await tap(page, 'Settings');
  await tap(page, /^Members/);
  await tap(page, 'Invite');
  await field(page, 'For').fill('Denis');
  const { user } = await owner.call('getAccount');

  await server.database.sql
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .execute();

  await expect(field(page, 'Email or phone')).toHaveValue(owner.login);
  await expect(page.getByRole('alert')).toHaveText(
    'Please sign in again to go on.',
  );

  await field(page, 'Password').fill(owner.password);
  await tap(page, 'Sign in');
  await expect(field(page, 'For')).toHaveValue('Denis');
  await expect(page).toHaveURL(/members$/);
});

test("a member of two companies picks one, and switching shows only the other's stock", async ({
  page,
  server,
  company,
}) => {
  const south = await server.newCompany({ name: 'South Shop' });
  await south.add('sales', { login: company.owner.login });
  await company.owner.create('saveItem', { name: 'Northern door' });
  await south.owner.create('saveItem', { name: 'Southern door', cost: 7700 });

  await signIn(page, company.owner);
  await tap(page, 'North Yard Owner');
  await openTab(page, 'Stock');
  await expect(button(page, /door/)).toHaveText([/Northern/]);

  await openTab(page, 'Home');
  await tap(page, 'North Yard');
  await pick(page, 'South Shop');
  await expect(button(page, 'South Shop')).toBeVisible();
  await openTab(page, 'Stock');
  await expect(button(page, /door/)).toHaveText([/Southern/]);
  await tap(page, /Southern/);
  await expect(button(page, 'Reserve')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await expect(shown(page, 'Cost')).toBeHidden();
});

test('a section that is turned off leaves every open window, and the language is kept', async ({
  page,
  anotherDevice,
  company,
}) => {
  const counter = await anotherDevice(desk);
  await signIn(counter, await company.add('sales'), '/donors');
  await expect(heading(counter, 'Donor cars')).toBeVisible();

  await signIn(page, company.owner, '/settings');
  await tap(page, 'Sections');
  await page.getByRole('switch', { name: 'Donor cars' }).click();
  await tap(page, 'Save');

  await expect(
    shown(counter, 'This section is turned off for your company.'),
  ).toBeVisible();
  await expect(button(counter, 'Donor cars')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();

  await tap(page, /^Language/);
  await pick(page, 'Русский');
  await openTab(page, 'Главная');
  await expect(button(page, /^Товары: 0/)).toBeVisible();
  await expect(button(page, /^Доноры/)).toBeHidden();
  await page.reload();
  await expect(heading(page, 'Главная')).toBeVisible();
});
