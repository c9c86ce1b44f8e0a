import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import ExcelJS from 'exceljs';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@unbolt/data/imports/table';
import { importLocalFile } from '@unbolt/server/features/imports/importLocalFile';

import { preview, sampleFile } from '../../support/imports';
import { causes, csv, importingYard } from './yard';

async function workbookOf(rows, change = () => {}) {
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Read me').addRow(['Prices are in roubles']);
  const sheet = workbook.addWorksheet('Stock');
  sheet.addRows(rows);
  change(sheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export async function fileTests(server, site) {
  const yard = await importingYard(server);
  const folder = await mkdtemp(join(tmpdir(), 'unbolt-imports-'));
  afterAll(() => rm(folder, { recursive: true }));
  const path = join(folder, 'stock.csv');
  async function local(content, options = { isDryRun: true }) {
    if (content !== undefined) await writeFile(path, content);
    return importLocalFile(server.database, yard.id, path, options);
  }
  const refusalOf = content => local(content).catch(error => error.document);

  const sample = sampleFile('stock-table.csv', site);
  const { data: rows } = Papa.parse(iconv.decode(sample, 'windows-1251'), {
    skipEmptyLines: true,
  });
  const text = (delimiter, table = rows, newline = '\n') =>
    Papa.unparse(table, { delimiter, newline });
  const [headers, ...body] = rows;

  test('the admin command imports a file in place', async () => {
    expect((await local(sample, {})).tally).toMatchObject({
      created: 5,
      skipped: 1,
    });
    expect(await yard.stock()).toHaveLength(5);
  });

  test.for(
    Object.entries({
      'commas and a byte order mark': () => `\ufeff${text(',')}`,
      'tabs in UTF-16': () =>
        iconv.encode(text('\t'), 'utf-16le', { addBOM: true }),
      'Windows line breaks, inside cells too': () =>
        text(';').replaceAll('\n', '\r\n'),
      'a title, empty rows and a total': () =>
        `sep=;\nОстатки, январь\n\n${text(';', rows, '\n;;\n')}\nИтого;;;;;15100\n\n`,
      'headers in capitals, in another order': () =>
        text(
          ';',
          [
            headers.map(
              each => ` ${each.replace(/[^(]+$/, end => end.toUpperCase())} `,
            ),
            ...body,
          ].map(([first, ...rest]) => [...rest, first]),
        ),
      'prices as people write them': () =>
        text(';')
          .replace(';8500;', ';8\u00a0500,00 руб.;')
          .replace(';3200;', ';3,200.00;'),
      'a workbook with numbers': () =>
        workbookOf(
          rows.map(cells =>
            cells.map(cell => (/^\d+$/.test(cell) ? Number(cell) : cell)),
          ),
        ),
    }),
  )('%s give the same cards', async ([, make]) => {
    const { tally } = await local(await make());
    expect(tally).toMatchObject({
      unchanged: 5,
      created: 0,
      updated: 0,
      refused: 0,
      newWarehouses: 0,
    });
  });

  test("Drom's table", async () => {
    const { layout, tally } = await local(
      csv(
        'Артикул;Наименование товара;Новый/б.у.;Марка;Модель;Кузов;Номер;Двигатель;Год;L-R;F-R;U-D;Цвет;Примечание;Количество;Цена;Наличие;Фотография',
        'D1;Фара;б/у;Kia;Rio;QB;92101;G4FA;2012;R;R;;;;2;100;В наличии;',
        'D2;Фара;Новый;;;;;;;;;;;;1;100;Под заказ;',
      ),
      {},
    );
    expect(
      layout.columns.filter(({ field }) => !field).map(({ header }) => header),
    ).toEqual(['U-D', 'Цвет']);
    expect(tally).toMatchObject({ created: 2, skipped: 1 });
    expect(await yard.card('D1-2')).toMatchObject({
      oemNumber: '92101',
      side: 'right',
      frontRear: 'rear',
    });
  });

  test.for(['utf-8', 'windows-1251'])(
    '%s is told from a few letters, however late they come',
    async encoding => {
      const name = 'АКПП';
      const file = csv(
        'Article,Name',
        ','.repeat(70_000),
        `${encoding},${name}`,
      );
      await local(iconv.encode(file, encoding), {});
      expect((await yard.card(encoding)).name).toBe(name);
    },
  );

  test('Western accents are never taken for Russian letters', async () => {
    const file = iconv.encode(
      csv('Article,Name', 'W1,Citroën wing'),
      'windows-1252',
    );
    expect(causes(await local(file))).toEqual([[2, 'Name', 'wrong_encoding']]);
    await local(file, { encoding: 'windows-1252' });
    expect((await yard.card('W1')).name).toBe('Citroën wing');
  });

  test('a merged cell belongs to each of its rows, and a dash says nothing', async () => {
    const file = await workbookOf(
      [
        ['Article', 'Name', 'Shelf', 'Donor', 'OEM', 'Make', 'Warehouse'],
        [null, null, null, null, null, 'of the car'],
        ['M1', 'Wing', 'M-01', '-', '—', '-', '-'],
        ['M2', 'Hood'],
        ['M3', 'Lamp'],
      ],
      sheet => ['A1:A2', 'B1:B2', 'C3:C4'].forEach(at => sheet.mergeCells(at)),
    );
    expect((await local(file, {})).tally).toMatchObject({
      created: 3,
      newWarehouses: 0,
    });
    expect(await Promise.all(['M1', 'M2', 'M3'].map(yard.card))).toMatchObject([
      { shelfCode: 'M-01', donorId: null, oemNumber: '', applicability: [] },
      { shelfCode: 'M-01' },
      { shelfCode: null },
    ]);
  });

  test("a workbook's numbers keep their zeros, or are refused", async () => {
    const long = 'Щ'.repeat(9000);
    const file = await workbookOf(
      [
        ['Article', 'Name', 'OEM', 'Price', 'Text block'],
        [
          731,
          { richText: [{ text: 'Door ' }, { text: '&amp; glass' }] },
          8117033670,
          { formula: '0.1+0.2', result: 0.1 + 0.2 },
          long,
        ],
        ['X2', 'Door', 5711.2],
        ['X3', 'Door', 4.355e15],
        [new Date('2003-02-01'), 'Door'],
        ['X5', 'Door', '', { error: '#N/A' }],
        ['X6', 'Door', '', 1.234],
      ],
      sheet => (sheet.getCell('A2').numFmt = '000000'),
    );
    expect(causes(await local(file, {}))).toEqual([
      [3, 'OEM', 'mangled_number'],
      [4, 'OEM', 'mangled_number'],
      [5, 'Article', 'became_date'],
      [6, 'Price', 'formula_error'],
      [7, 'Price', 'third_decimal'],
    ]);
    expect(await yard.card('000731')).toMatchObject({
      name: 'Door &amp; glass',
      oemNumber: '8117033670',
      price: 30,
      textBlock: long,
    });
  });

  test('a doubtful row is refused, in a report that runs no formula', async () => {
    const file = csv(
      'Article,Name,Price,Shelf',
      'C1,Door,1,50,',
      '4.36E+15,Door,1,',
      'C3,Door,1.250,',
      'C4,Do\0or,1,',
      'C5,Door,=1+1,',
    );
    const checked = await preview(yard.owner, file);
    expect(causes(checked)).toEqual([
      [2, '', 'extra_cells'],
      [3, 'Article', 'mangled_number'],
      [4, 'Price', 'ambiguous_amount'],
      [5, 'Name', 'bad_character'],
      [6, 'Price', 'not_money'],
    ]);
    expect(
      String(await yard.owner.call('getImportReport', { id: checked.id })),
    ).toContain(`"'=1+1"`);
  });

  test.for([
    ['import_empty', ''],
    ['import_empty', 'Article;Name\n\n'],
    ['import_wrong_type', '%PDF-1.7'],
    ['import_broken_workbook', 'PK\x03\x04 and no more'],
    ['import_same_field', 'Name;Price;price\nDoor;1;2'],
    ['import_broken_quotes', 'Article;Name\n1;"Door\n2;Hood'],
  ])('a file is refused with %s', async ([code, content]) => {
    expect(await refusalOf(content)).toMatchObject({ code });
  });

  test('files past a limit are refused', async () => {
    expect(
      (await refusalOf(`Name\n${'a\n'.repeat(MAX_IMPORT_ROWS + 1)}`)).code,
    ).toBe('import_too_many_rows');
    await truncate(path, MAX_IMPORT_BYTES + 1);
    expect((await refusalOf()).code).toBe('import_too_large');

    const workbook = await workbookOf([['Name'], ['Door']]);
    // The sheet's unpacked size, in the zip's directory.
    const sizeAt = workbook.lastIndexOf('xl/worksheets/sheet2.xml') - 22;
    workbook.writeUInt32LE(2 ** 31, sizeAt);
    expect((await refusalOf(workbook)).code).toBe('import_unpacks_too_far');
    workbook.writeUInt32LE(10, sizeAt);
    expect((await refusalOf(workbook)).code).toBe('import_broken_workbook');
  });
}
