import { nameIn } from '@unbolt/data/imports/columns';
import type { importRoutes } from '@unbolt/data/imports/routes';

import type { FilesFor } from '../../FileReply';
import { wordedNotes } from './notes';
import { outcomeWords, reportHeaders } from './words';

export const importFiles: FilesFor<typeof importRoutes> = {
  async getImportReport({ data }, { id, language }) {
    const record = await data.get('import', id);
    // Loaded on first use, so that an idle server stays small.
    const { csvHead, csvLines } =
      await import('@unbolt/integration-spreadsheets/writeCsv');
    const chunks: Buffer[] = [
      csvHead(
        reportHeaders.map(names => nameIn(language, names)),
        language,
      ),
    ];
    for await (const notes of wordedNotes(data, record, language)) {
      const rows = notes.map(({ row, outcome, column, value, text }) => [
        String(row),
        nameIn(language, outcomeWords[outcome]),
        column,
        value,
        text,
      ]);
      chunks.push(csvLines(rows, language));
    }
    return { name: 'import-report.csv', content: Buffer.concat(chunks) };
  },
};
