import type { Work } from '../records/Work';
import { resolvePlace } from '../warehouses/places';
import type { Importer } from './Importer';
import { findCards } from './partCards';
import { type PartLine, PartLines } from './partLines';
import { namesIn, Surroundings } from './Surroundings';
import { writeParts } from './writeParts';

interface Settings {
  companyId: string;
  /** For rows that name none. By default the first. */
  warehouseId?: string;
  /** The lengths of the company's articles that are digits with a zero in front. */
  paddedLengths: number[];
}

export function importParts({
  companyId,
  warehouseId,
  paddedLengths,
}: Settings): Importer<PartLine> {
  const partLines = new PartLines(companyId);
  const stored = new Set<string>();

  const surroundingsOf = async (work: Work, lines: PartLine[]) =>
    Surroundings.load(work, lines, await resolvePlace(work, { warehouseId }));

  // A file that has both 731 and 000731 means two parts.
  const paddedForms = (article: string) =>
    paddedLengths
      .filter(length => length > article.length && /^[1-9]\d*$/.test(article))
      .map(length => article.padStart(length, '0'))
      .filter(padded => !partLines.articles.get(padded));

  return {
    // A new article must not be one that a later row brings, and a later row may describe the donor.
    waits: ({ article, donor, make, model }) =>
      !article || (!!donor && !(make && model)),

    admit: (row, values, report) => partLines.admit(row, values, report),

    prepare(all) {
      const lines = all.filter(line =>
        namesIn(line).some(name => !stored.has(name)),
      );
      if (lines.length === 0) return undefined;
      return async (work, { tally }) => {
        const around = await surroundingsOf(work, lines);
        for (const name of around.names()) stored.add(name);
        const { faultOf } = await findCards(work, lines, paddedForms);
        around.settle(
          lines.filter(line => !faultOf(line)),
          tally,
        );
      };
    },

    async write(batch, lines) {
      const { work, report } = batch;
      const around = await surroundingsOf(work, lines);
      const cards = await findCards(work, lines, paddedForms);
      const faults = around.settle(
        lines.filter(line => !cards.faultOf(line)),
        report.tally,
      );
      const sound = lines.filter(line => {
        const fault = cards.faultOf(line) ?? faults.get(line);
        if (fault) report.refuse(line.row, fault);
        return !fault;
      });
      await writeParts(batch, sound, around, cards);
    },
  };
}
