import { addDays } from '@unbolt/data/days';

import { AT_YARD, TWO_KM_OFF } from '../support/shifts';
import { daysAgo, yardAtNoon } from './days';
import {
  desk,
  expect,
  field,
  heading,
  pick,
  shown,
  signIn,
  tap,
  test,
} from './fixtures';
import { tapTwice } from './tapTwice';

const positionOf = ({ lat, lng, accuracyM }) => ({
  latitude: lat,
  longitude: lng,
  accuracy: accuracyM,
});

const cardsIn = (page, name) =>
  page.getByRole('list', { name }).getByRole('listitem');

async function drag(page, title, column) {
  const { x, y } = await heading(page, column).boundingBox();
  await shown(page, title).hover({ position: { x: 10, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 150, { steps: 6 });
  await page.mouse.up();
}

test.use({
  ...desk,
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
  permissions: ['geolocation'],
  geolocation: positionOf(AT_YARD),
});

test('a task is dragged on a desk and finished with one tap on a phone', async ({
  page,
  server,
  anotherDevice,
}) => {
  const { owner, add, today } = await yardAtNoon(server);
  const worker = await add('warehouse', { name: 'Viktor Kim' });
  await owner.create('saveTask', {
    title: 'Order labels',
    due: addDays(today, -1),
  });
  const phone = await anotherDevice({ viewport: { width: 390, height: 844 } });
  await Promise.all([
    signIn(page, owner, '/tasks'),
    signIn(phone, worker, '/tasks'),
  ]);

  await tap(page, 'New task');
  await field(page, 'What to do').fill('Sweep the shed');
  await page.getByRole('button', { name: 'Assignee' }).click();
  await page.getByRole('button', { name: 'Viktor Kim' }).click();
  await page.getByRole('button', { name: 'Due date' }).click();
  await pick(page, 'Today');
  await tap(page, 'Save');
  await expect(cardsIn(phone, 'To do')).toHaveText([
    /Order labels.*Overdue/,
    /Sweep the shed.*Viktor Kim.*Due today/,
  ]);
  await tap(phone, 'Mine');
  await expect(cardsIn(phone, 'To do')).toHaveText([/Sweep the shed/]);
  await tap(phone, 'All');

  await drag(page, 'Sweep the shed', 'In progress');
  await expect(cardsIn(page, 'In progress')).toHaveText([/Sweep the shed/]);
  await shown(page, 'Order labels').click({ button: 'right' });
  await pick(page, 'Move to In progress');

  await phone.getByRole('radio', { name: 'In progress 2' }).click();
  await expect(cardsIn(phone, 'In progress')).toHaveCount(2);
  await tapTwice(phone, 'Finish: Order labels');
  await expect(cardsIn(page, 'Done')).toHaveText([/Order labels/]);

  await shown(page, 'Order labels').click();
  await expect(page).toHaveURL(/tasks\/[\w-]{36}/);
  await page.reload();
  await tap(page, 'Delete task');
  await tap(page, 'Delete');
  await expect(shown(page, 'No finished tasks.')).toBeVisible();
  expect(await owner.all('listTasks')).toMatchObject([
    { title: 'Sweep the shed', status: 'doing' },
  ]);
});

test('Acceptance 7: 2 km away an arrival is blocked and a leave is flagged; a manager reviews it', async ({
  page,
  server,
  anotherDevice,
}) => {
  const { owner, add, warehouse, today } = await yardAtNoon(server);
  const worker = await add('warehouse', { name: 'Viktor Kim' });
  const placeWarehouse = ({ lat, lng }) =>
    owner.call('saveWarehouse', { id: warehouse.id, lat, lng });
  await placeWarehouse(AT_YARD);
  const { day } = await daysAgo(server, 2, () =>
    worker.create('addTimeMark', { type: 'in', ...AT_YARD }),
  );
  await placeWarehouse({ lat: null, lng: null });
  const phone = await anotherDevice({
    viewport: { width: 390, height: 844 },
    permissions: [],
    geolocation: positionOf(TWO_KM_OFF),
  });
  await Promise.all([
    signIn(page, owner, '/time'),
    signIn(phone, worker, '/time'),
  ]);

  await page
    .getByRole('button', { name: 'No warehouse has a position' })
    .click();
  await tap(page, 'Use my current position');
  await expect(field(page, 'Latitude')).toHaveValue('43.1737');
  await tap(page, 'Save');
  await expect(field(page, 'Latitude')).toBeHidden();

  await tap(phone, 'Mark arrival');
  await expect(
    phone.getByText('The browser blocks your location.'),
  ).toBeVisible();
  await phone.context().grantPermissions(['geolocation']);
  await tap(phone, 'Mark arrival');
  await expect(
    phone.getByText('You are too far from Main warehouse'),
  ).toBeVisible();
  await expect(shown(phone, '2 km from Main warehouse')).toBeVisible();
  await tap(phone, 'Mark leave without an arrival');
  await expect(
    shown(phone, 'Leave saved and flagged as off-site'),
  ).toBeVisible();
  expect(await worker.all('listTimeMarks', { from: today })).toMatchObject([
    { type: 'out', offsite: true },
  ]);

  await phone.context().setGeolocation(positionOf(AT_YARD));
  await tapTwice(phone, 'Mark arrival');
  await expect(heading(phone, 'On shift')).toBeVisible();
  const atWork = page.getByRole('button', { name: 'Viktor Kim Since' });
  await expect(atWork).toBeVisible();
  await phone.context().setGeolocation(positionOf(TWO_KM_OFF));
  await tap(phone, 'Mark leave');
  await expect(heading(phone, 'Not on shift')).toBeVisible();
  await expect(atWork).toBeHidden();
  expect(await worker.all('listTimeMarks', { from: today })).toHaveLength(3);

  const row = name => page.getByRole('row', { name });
  await page.getByRole('button', { name: 'To review' }).click();
  await row('Left off-site').click();
  await tap(page, 'Accept');
  await expect(row('Viktor Kim')).toHaveCount(2);
  await row('Awaiting confirmation').first().click();
  await expect(shown(page, 'Enter the arrival time')).toBeVisible();
  await tap(page, 'Reject shift');
  await field(page, 'Reason').fill('Pressed at home');
  await tap(page, 'Reject');
  await expect(shown(phone, 'Reason: Pressed at home')).toBeVisible();
  await expect(row('Viktor Kim')).toHaveCount(1);

  await expect(shown(phone, 'Awaiting confirmation')).toBeVisible();
  await row('Awaiting confirmation').click();
  await tap(page, 'Enter the leave time');
  const arrival = await page
    .getByText(/^Arrival \d/)
    .last()
    .textContent();
  const [hours, minutes] = arrival.match(/\d\d/g);
  await field(page, 'Leave time').fill(`${Number(hours) + 6}${minutes}`);
  await tap(page, 'Save');
  await expect(shown(phone, '6 h')).toBeVisible();
  await expect(shown(page, 'Nothing to review')).toBeVisible();

  const month = day.slice(0, 7);
  await page.goto(`/time/timesheet?month=${month}`);
  await expect(
    row('Viktor Kim').getByRole('button', { name: '6 h, Accepted' }).last(),
  ).toHaveText('6');
  const download = page.waitForEvent('download');
  await tap(page, 'Export');
  expect((await download).suggestedFilename()).toBe(`timesheet-${month}.xlsx`);
});
