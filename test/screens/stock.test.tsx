import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { newId } from '@unbolt/data/records/record';

import {
  findButton,
  findHeading,
  newYard,
  openTab,
  tap,
  type,
} from './startApp';

test('Acceptance 2: Home search opens a shelf and ignores cross numbers', async () => {
  const { owner, warehouseId, signIn } = newYard();
  const shelf = { id: newId(), code: 'S-01' };
  await owner.call('addShelves', { warehouseId, shelves: [shelf] });
  await owner.create('saveItem', { name: 'Radiator', shelfId: shelf.id });
  await owner.create('saveItem', { name: 'Mirror', crossNumbers: ['S-01'] });
  await signIn();

  fireEvent(await type('Article or shelf code', 's-01'), 'submitEditing');

  await findHeading('Shelf S-01');
  expect(await screen.findByText('Radiator')).toBeOnTheScreen();
  expect(screen.queryByText('Mirror')).toBeNull();
});

test('Acceptance 3: a deleted card comes last, labelled and without Edit', async () => {
  const { owner, signIn } = newYard();
  const oemNumber = '81170-33670';
  await owner.create('saveItem', { name: 'Kept headlight', oemNumber });
  const { id } = await owner.create('saveItem', {
    name: 'Gone headlight',
    oemNumber,
  });
  await owner.call('deleteItem', { id });
  await signIn();

  await openTab('Stock');
  await tap('Number');
  await type('Article, OEM or cross number', '8117033670');

  await screen.findByText('Deleted');
  const [first, last] = screen.getAllByRole('button', { name: /headlight/ });
  expect(first).toHaveTextContent(/^Kept headlight.*OEM number$/);
  expect(last).toHaveTextContent(/^Gone headlight.*Deleted$/);
  fireEvent.press(last);
  await findHeading('Gone headlight');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('Acceptance 8: a price of 1500 is shown as 1500', async () => {
  const { owner, signIn } = newYard();
  const { id } = await owner.create('saveItem', { name: 'Radiator' });
  await signIn();
  await openTab('Stock');
  await tap(/Radiator/);

  await tap('Edit');
  await type('Price', '1500.00');
  await tap('Save');
  await screen.findByText(/^1500\s₽$/);
  await tap('Edit');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('1500');
  expect((await owner.call('getItem', { id })).price).toBe(150000);
});

test('a part made under its tag’s code is shelved from its card, and then from a shelf', async () => {
  const { owner, members, warehouseId, signIn } = newYard();
  const shelves = ['S-01', 'S-02'].map(code => ({ id: newId(), code }));
  await owner.call('addShelves', { warehouseId, shelves });
  const stock = async () => (await owner.call('listItems')).data;
  // Not `tap`, which would wait for the sheet's answer.
  const open = async name => fireEvent.press(await findButton(name));
  await signIn(members.warehouse);

  fireEvent(await type('Article or shelf code', 'S-01'), 'submitEditing');
  await open('New item');
  await type('Name', 'Radiator');
  fireEvent(await type('Article', 'Ф500'), 'submitEditing');
  await tap('Save');
  await open('Shelve');
  await tap(/^S-02/);
  await screen.findByText('“Radiator” is now on S-02.');
  expect(await stock()).toMatchObject([{ article: 'A500', shelfCode: 'S-02' }]);

  await tap('Back');
  await open('Put a part here');
  await findHeading('Add a part');
  await tap(/^Radiator/);
  await waitFor(async () =>
    expect(await stock()).toMatchObject([{ shelfCode: 'S-01' }]),
  );
});
