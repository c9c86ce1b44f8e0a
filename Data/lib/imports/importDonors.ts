import { donorCommands } from '../donors/commands';
import { blankDonor, type Donor } from '../donors/schema';
import { changedFields, newId } from '../records/record';
import type { Work } from '../records/Work';
import type { ValuesOf } from './Column';
import type { donorColumns } from './columns';
import {
  FirstRows,
  idsByDescription,
  type Importer,
  type Line,
  linksToFetch,
} from './Importer';

/** A donor is known by its number, else by its VIN, else by what the row says of the car. */
interface DonorLine extends Line<ValuesOf<typeof donorColumns>> {
  by: 'number' | 'vin' | 'id';
  key: string;
}

async function findDonors(work: Work, lines: DonorLine[]) {
  const found: Donor[] = [];
  for (const by of ['number', 'vin', 'id'] as const) {
    const keys = lines.flatMap(line => (line.by === by ? line.key : []));
    found.push(...(await work.findAll('donor', { [by]: keys })));
  }
  const donors = [...new Map(found.map(donor => [donor.id, donor])).values()];
  return ({ by, key }: DonorLine) => donors.filter(donor => donor[by] === key);
}

export function importDonors(companyId: string): Importer<DonorLine> {
  const firstRows = new FirstRows();
  const idFor = idsByDescription(companyId);

  return {
    // A new number must not be one that a later row brings.
    waits: ({ number }) => !number,

    admit(row, values, report) {
      const { number, vin, make, model, body, engine, year, plate, color } =
        values;
      const key = number ?? vin;
      if (!key) {
        return {
          row,
          values,
          by: 'id',
          key: idFor([make, model, body, engine, year, plate, color]),
        };
      }
      const by = number ? 'number' : 'vin';
      if (!firstRows.claim(`${by} ${key}`, row, by, report)) return undefined;
      if (vin) firstRows.add(`vin ${vin}`, row);
      return { row, values, by, key };
    },

    async write({ work, report, remember }, lines) {
      const matchesOf = await findDonors(work, lines);
      const cars = lines.flatMap(line => {
        const [donor, another] = matchesOf(line);
        const missing = (['make', 'model'] as const).find(
          field => !donor && !line.values[field],
        );
        if (another)
          report.refuse(line.row, { cause: 'several_match', field: line.by });
        else if (missing)
          report.refuse(line.row, { cause: 'required', field: missing });
        else
          return {
            line,
            donor,
            id: donor?.id ?? (line.by === 'id' ? line.key : newId()),
          };
        return [];
      });
      const applied = await remember(
        cars.map(({ line, donor, id }) => ({
          line,
          recordId: id,
          isNew: !donor,
          cardIds: [id],
          links: linksToFetch(line, donor?.photos ?? [], report),
        })),
      );

      const numbered = [];
      for (const { line, donor, id } of cars) {
        const { photos: _links, ...fields } = line.values;
        const isSame =
          donor &&
          (applied.has(id) ||
            Object.keys(changedFields(donor, fields)).length === 0);
        report.tally[isSame ? 'unchanged' : donor ? 'updated' : 'created']++;
        if (!donor && fields.number)
          numbered.push({ ...blankDonor, ...fields, id, photos: [] });
        else if (!isSame)
          await donorCommands.saveDonor(work, { ...fields, id });
      }
      work.createMany('donor', numbered);
    },
  };
}
