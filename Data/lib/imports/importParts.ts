import type { Work } from '../records/Work';
import { resolvePlace } from '../warehouses/places';
import type { Importer } from './Importer';
import type { Remark } from './notes';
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
  /** Such articles anywhere in the file. */
  paddedInFile: ReadonlySet<string>;
}

export function importParts({
  companyId,
  warehouseId,
  paddedLengths,
  paddedInFile,
}: Settings): Importer<PartLine> {
  const partLines = new PartLines(companyId);
  const stored = new Set<string>();

  // A file that has both 731 and 000731 means two parts.
  const paddedForms = (article: string) =>
    paddedLengths
      .filter(length => length > article.length && /^[1-9]\d*$/.test(article))
      .map(length => article.padStart(length, '0'))
      .filter(padded => !paddedInFile.has(padded));

  /** Finds the lines' cards and drafts the places and donors that they lack. */
  async function examine(work: Work, lines: PartLine[]) {
    const place = await resolvePlace(work, { warehouseId });
    const around = await Surroundings.load(work, lines, place);
    for (const name of around.names()) stored.add(name);
    const cards = await findCards(work, lines, paddedForms);
    const faults = new Map<PartLine, Remark>();
    for (const line of lines) {
      const fault = cards.faultOf(line) ?? around.settle(line);
      if (fault) faults.set(line, fault);
    }
    return { around, cards, faults };
  }

  return {
    // A new article must not be one that a later row brings, and a later row may describe the donor.
    waits: ({ article, donor, make, model }) =>
      !article || (!!donor && !(make && model)),

    admit: (row, values, report) => partLines.admit(row, values, report),

    prepare(lines) {
      const named = new Set<string>();
      const firstToName = lines.filter(line => {
        const before = named.size;
        for (const name of namesIn(line))
          if (!stored.has(name)) named.add(name);
        return named.size > before;
      });
      if (firstToName.length === 0) return undefined;
      return async (work, { tally }) => {
        const first = await examine(work, firstToName);
        // What a refused line would have made, a later one may make.
        const { around } =
          first.faults.size === 0 ? first : await examine(work, lines);
        around.createDrafted(tally);
      };
    },

    async write(batch, lines) {
      const { work, report } = batch;
      const { around, cards, faults } = await examine(work, lines);
      around.createDrafted(report.tally);
      for (const [{ row }, fault] of faults) report.refuse(row, fault);
      const sound = lines.filter(line => !faults.has(line));
      await writeParts(batch, sound, around, cards);
    },
  };
}
