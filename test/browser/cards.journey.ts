import {
  button,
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

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).last().fill(value);
  }
}

async function choose(page, values) {
  for (const [label, option] of Object.entries(values)) {
    await tap(page, new RegExp(`^${label} `));
    await pick(page, option);
  }
}

test('a part is entered with every field, on a donor and shelves made on the way', async ({
  page,
  company: { owner },
}) => {
  await signIn(page, owner, '/stock');
  await tap(page, 'New item');
  await fill(page, { Price: '85.005', 'OEM number': '81170-33670' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'An amount has at most two decimals.',
  ]);
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Price')).toHaveValue('85.005');

  await tap(page, /^Donor /);
  await tap(page, 'New donor');
  await fill(page, {
    Make: 'Toyota',
    Model: 'Mark II',
    Generation: 'IX',
    Year: '2002',
    Body: 'GX110',
    Engine: '1G-FE',
    Trim: 'Grande',
    'VIN or frame number': 'GX110-6012345',
    Plate: 'а123вс25',
    Color: 'White',
    'Paint code': '040',
    Mileage: '187 000',
    'Purchase cost': '90000',
    Comment: 'Hit from behind',
    Note: 'Keys in the office',
  });
  await choose(page, {
    'Steering side': 'Right',
    Drive: 'Rear-wheel',
    Gearbox: 'Automatic',
  });
  await tap(page, 'Save');
  await expect(button(page, 'Donor Toyota Mark II 2002')).toBeVisible();

  await tap(page, /^Shelf /);
  await tap(page, 'Add shelves');
  await fill(page, { 'First code': 'S-01', 'Last code': 'S-40' });
  await expect(shown(page, '40 shelves')).toBeVisible();
  await tap(page, 'Create');
  await tap(page, /^S-03/);

  await choose(page, {
    Condition: 'Contract',
    Side: 'Left',
    'Front or rear': 'Front',
  });
  await fill(page, {
    Name: 'Door',
    'Cross numbers': '81185-33671, 81150-06320',
    Maker: 'Koito',
    Marking: '33-104',
    Price: '8 500,50',
    Installation: '1500',
    Cost: '3000',
    Drom: '9000',
    Fits: 'Mark II GX110\nVerossa',
    'Text block': 'No rust',
    'Export group': 'Body',
  });
  await field(page, 'Export group').press('Enter');
  await tap(page, 'Cancel');
  await tap(page, 'Keep editing');
  expect((await owner.call('listItems')).data).toEqual([]);
  await tap(page, 'Save');

  await expect(heading(page, 'Door, front left')).toBeVisible();
  await expect(heading(page, 'A100')).toBeVisible();
  const [item] = (await owner.call('listItems')).data;
  expect(item).toMatchObject({
    oemNumber: '81170-33670',
    crossNumbers: ['81185-33671', '81150-06320'],
    maker: 'Koito',
    marking: '33-104',
    condition: 'contract',
    shelfCode: 'S-03',
    price: 850050,
    installPrice: 150000,
    cost: 300000,
    marketplacePrices: { drom: 900000 },
    applicability: ['Mark II GX110', 'Verossa'],
    textBlock: 'No rust',
    exportGroup: 'Body',
  });
  expect(await owner.call('getDonor', { id: item.donorId })).toMatchObject({
    number: '1',
    generation: 'IX',
    trim: 'Grande',
    vin: 'GX110-6012345',
    plate: 'А123ВС25',
    color: 'White',
    paintCode: '040',
    mileageKm: 187000,
    steering: 'R',
    drive: 'rear',
    gearbox: 'automatic',
    purchaseCost: 9000000,
    comment: 'Hit from behind',
    note: 'Keys in the office',
  });
  await openTab(page, 'Stock');
  await expect(button(page, /^Door/)).toContainText('Mark II · GX110 · 1G-FE');
});

test('a card is commented on, edited, copied, deleted and restored, and remembers it all', async ({
  page,
  company: { owner },
}) => {
  const { id } = await owner.create('saveItem', { name: 'Coil', price: 90000 });
  await signIn(page, owner, `/items/${id}`);

  await tap(page, 'Comment');
  await fill(page, { Comment: '<b>Tested</b>' });
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, '<b>Tested</b>')).toBeVisible();

  await tap(page, 'Edit');
  await fill(page, { Price: '850' });
  await tap(page, 'Save');
  await expect(shown(page, 'Price: 900 ₽ → 850 ₽')).toBeVisible();

  await tap(page, 'More actions');
  await pick(page, 'Duplicate');
  await fill(page, { 'Number of copies': '3' });
  await tap(page, 'Create');
  await expect(shown(page, 'Added A101 – A103')).toBeVisible();

  await tap(page, 'More actions');
  await pick(page, 'Delete');
  await tap(page, 'Delete');
  await expect(shown(page, 'Card deleted')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();

  await tap(page, 'More actions');
  await pick(page, 'Restore');
  await expect(shown(page, 'Card restored')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Coil/)).toHaveCount(4);
});

test('the second half of a double tap presses nothing on the card that it opened', async ({
  page,
  company: { owner },
}) => {
  await owner.create('saveItem', { name: 'Coil' });
  await signIn(page, owner, '/stock');
  const box = await button(page, /^Coil/).boundingBox();
  const point = { x: box.x + 40, y: box.y + 20 };
  // However slow the machine, the card opens within the double tap.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(point.x, point.y);
  await expect(button(page, 'Reserve')).toBeVisible();

  const isCovered = () =>
    page.evaluate(
      ({ x, y }) =>
        getComputedStyle(document.elementFromPoint(x, y)).position === 'fixed',
      point,
    );
  expect(await isCovered()).toBe(true);
  await page.clock.resume();
  await expect.poll(isCovered).toBe(false);
});
