import { act, screen } from '@testing-library/react-native';

import Text from '@app/components/Text';

import { newGroup, say } from '../support/chats';
import { newYard, openTab, tap } from './startApp';

// Every row is made of texts, so those that were drawn tell which rows were.
jest.mock('@app/components/Text', () => {
  const RealText = jest.requireActual('@app/components/Text').default;
  return {
    __esModule: true,
    default: jest.fn(props => <RealText {...props} />),
  };
});

const names = ['Bonnet', 'Gearbox', 'Mirror'];

/** The names in the rows that are drawn again, by the time that a change shows. */
async function redrawnBy(change, shown) {
  for (const name of names) await screen.findByText(new RegExp(name));
  Text.mockClear();
  await act(change);
  await screen.findByText(shown);
  const drawn = Text.mock.calls.map(([{ children }]) => children).join();
  return names.filter(name => drawn.includes(name));
}

async function yardWithParts() {
  const yard = newYard();
  const parts = [];
  for (const name of [...names, 'Starter']) {
    const fields = { name, price: 100_00, warehouseId: yard.warehouseId };
    parts.push(await yard.owner.create('saveItem', fields));
  }
  return { ...yard, parts };
}

test('a live change of a part redraws only its row', async () => {
  const { owner, parts, signIn } = await yardWithParts();
  await signIn();
  await openTab('Stock');
  const reprice = () =>
    owner.call('saveItem', { id: parts[1].id, price: 777_00 });
  expect(await redrawnBy(reprice, /777/)).toEqual(['Gearbox']);
});

test("a deal's step redraws only its row, and a new deal none of the others", async () => {
  const { owner, parts, signIn } = await yardWithParts();
  const draft = ({ id }) =>
    owner.create('saveDeal', { lines: [{ itemId: id }] });
  const { id, version } = await draft(parts[0]);
  await draft(parts[1]);
  await draft(parts[2]);
  await signIn();
  await tap(/^Deals/);

  const reserve = () => owner.call('reserveDeal', { id, version });
  expect(await redrawnBy(reserve, 'Reserved')).toEqual(['Bonnet']);
  expect(await redrawnBy(() => draft(parts[3]), /Starter/)).toEqual([]);
});

test('a message moves its chat to the top and redraws no other', async () => {
  const { owner, signIn } = newYard();
  const groups = [];
  for (const name of names) groups.push(await newGroup(owner, name));
  await signIn();
  await openTab('Chats');
  const write = () => say(owner, groups[0], 'Packed');
  expect(await redrawnBy(write, /Packed/)).toEqual(['Bonnet']);
});
