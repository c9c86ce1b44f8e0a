import { blankDonor } from '../donors/schema';
import { check } from '../faults';
import type { Draft } from '../records/kinds';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import { codeKey } from '../search/folding';
import type { Place } from '../warehouses/places';
import {
  blankWarehouse,
  newShelfState,
  warehouseFields,
} from '../warehouses/schema';
import type { Remark } from './notes';
import { type Copy, donorCar, type PartLine } from './partLines';
import type { Tally } from './schema';

const unique = (texts: (string | undefined)[]) => [
  ...new Set(texts.filter(text => text !== undefined)),
];

/** The warehouses, shelves and donors that a line names. */
export const namesIn = ({ values: { shelf, donor }, copies }: PartLine) =>
  unique([
    ...copies.map(
      ({ warehouse }) => warehouse && `warehouse ${codeKey(warehouse)}`,
    ),
    shelf && `shelf ${codeKey(shelf)}`,
    donor && `donor ${donor}`,
  ]);

/** The warehouses, shelves and donors of some lines, held against change. Missing ones are made. */
export class Surroundings {
  private readonly warehouses = new Map<string, Draft<'warehouse'>>();
  private readonly namesakes = new Map<
    string | undefined,
    Draft<'warehouse'>
  >();
  /** Null for a code that a card or a blank tag has. */
  private readonly shelves = new Map<string, Draft<'shelf'> | null>();
  private readonly donors = new Map<string, Draft<'donor'>>();
  private readonly fresh: {
    [K in 'warehouse' | 'shelf' | 'donor']: Draft<K>[];
  } = {
    warehouse: [],
    shelf: [],
    donor: [],
  };

  private constructor(
    private readonly work: Work,
    readonly defaultPlace: Place,
  ) {}

  static async load(work: Work, lines: PartLine[], defaultPlace: Place) {
    const found = new Surroundings(work, defaultPlace);
    const { companyId } = work.actor;
    for (const warehouse of await work.findAll(
      'warehouse',
      { companyId },
      'refer',
    )) {
      const key = codeKey(warehouse.name);
      if (found.warehouses.get(key)?.archived ?? true)
        found.warehouses.set(key, warehouse);
      else found.namesakes.set(warehouse.id, warehouse);
    }

    const codes = unique(lines.map(({ values }) => values.shelf));
    const holders = await work.storage.codeHolders(codes.map(codeKey));
    for (const key of holders.keys()) found.shelves.set(key, null);
    const id = [...holders.values()].filter(holder => holder !== null);
    for (const shelf of await work.findAll('shelf', { id }, 'refer')) {
      found.shelves.set(codeKey(shelf.code), shelf);
    }

    const number = unique(lines.map(({ values }) => values.donor));
    for (const donor of await work.findAll('donor', { number }, 'refer')) {
      found.donors.set(donor.number, donor);
    }
    return found;
  }

  /** What is at hand, as `namesIn` spells it. */
  names(): string[] {
    const { warehouses: warehouse, shelves: shelf, donors: donor } = this;
    return Object.entries({ warehouse, shelf, donor }).flatMap(
      ([kind, known]) => Array.from(known.keys(), key => `${kind} ${key}`),
    );
  }

  /** Drafts what a line lacks, or gives why it cannot be placed. */
  settle(line: PartLine): Remark | undefined {
    const fault = this.faultOf(line);
    if (!fault) this.draftMissing(line);
    return fault;
  }

  createDrafted(tally: Tally): void {
    const { work, fresh } = this;
    tally.newWarehouses += work.createMany('warehouse', fresh.warehouse).length;
    tally.newShelves += work.createMany('shelf', fresh.shelf).length;
    tally.newDonors += work.createMany('donor', fresh.donor).length;
  }

  donorOf({ values }: PartLine) {
    return this.donors.get(values.donor ?? '');
  }

  /** Nothing when the row names no place. A shelf holds only the copies of its own warehouse. */
  placeOf(line: PartLine, copy: Copy, current?: Place): Place | undefined {
    const shelf = this.shelfOf(line);
    const warehouseId =
      this.warehouseOf(copy, shelf ?? current)?.id ?? shelf?.warehouseId;
    if (!warehouseId) return undefined;
    return shelf?.warehouseId === warehouseId
      ? { warehouseId, shelfId: shelf.id, shelfCode: shelf.code }
      : { warehouseId, shelfId: null, shelfCode: null };
  }

  /** Of two warehouses with one name, the one that has the shelf or the card already. */
  private warehouseOf(
    { warehouse }: Copy,
    held?: { warehouseId: string } | null,
  ) {
    if (!warehouse) return undefined;
    const key = codeKey(warehouse);
    const namesake = this.namesakes.get(held?.warehouseId);
    return namesake && codeKey(namesake.name) === key
      ? namesake
      : this.warehouses.get(key);
  }

  private shelfOf({ values: { shelf } }: PartLine) {
    return shelf ? this.shelves.get(codeKey(shelf)) : undefined;
  }

  private faultOf(line: PartLine): Remark | undefined {
    const { values, copies } = line;
    for (const copy of copies) {
      const field = 'warehouse';
      const known = this.warehouseOf(copy);
      if (known?.archived)
        return { cause: 'archived', field, detail: known.name };
      if (known || !copy.warehouse) continue;
      const [fault] = check(warehouseFields.name, copy.warehouse).faults ?? [];
      if (fault) return { cause: fault.code, field, detail: fault.limit };
    }

    const shelf = this.shelfOf(line);
    const onShelf = { field: 'shelf', detail: values.shelf };
    if (shelf === null) return { ...onShelf, cause: 'taken' };
    if (shelf?.archived) return { ...onShelf, cause: 'archived' };
    const canLieThere = (copy: Copy) =>
      !copy.warehouse ||
      this.warehouseOf(copy, shelf)?.id === shelf?.warehouseId;
    if (shelf && !copies.some(canLieThere))
      return { ...onShelf, cause: 'shelf_elsewhere' };

    return values.donor && !this.donorOf(line) && !donorCar(values)
      ? { cause: 'donor_unknown', field: 'donor' }
      : undefined;
  }

  private draftMissing(line: PartLine): void {
    const { values, copies } = line;
    for (const copy of copies) {
      if (!copy.warehouse || this.warehouseOf(copy)) continue;
      const warehouse = {
        ...blankWarehouse,
        id: newId(),
        name: copy.warehouse,
      };
      this.warehouses.set(codeKey(warehouse.name), warehouse);
      this.fresh.warehouse.push(warehouse);
    }
    if (values.shelf && !this.shelfOf(line)) {
      const warehouseId =
        this.warehouseOf(copies[0] ?? {})?.id ?? this.defaultPlace.warehouseId;
      const shelf = {
        ...newShelfState,
        id: newId(),
        code: values.shelf,
        warehouseId,
      };
      this.shelves.set(codeKey(shelf.code), shelf);
      this.fresh.shelf.push(shelf);
    }
    if (values.donor && !this.donorOf(line)) {
      const donor = {
        ...blankDonor,
        ...donorCar(values),
        id: newId(),
        number: values.donor,
        photos: [],
      };
      this.donors.set(donor.number, donor);
      this.fresh.donor.push(donor);
    }
  }
}
