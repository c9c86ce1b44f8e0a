import { mediaTypes } from '@unbolt/data/route';

// Loaded on first use: both libraries are slow to import.
const readers = {
  async [mediaTypes.pdf](bytes) {
    const { extractText } = await import('unpdf');
    return (await extractText(new Uint8Array(bytes))).text;
  },
  async [mediaTypes.xlsx](bytes) {
    const { sheetsOf } = await import('../../support/workbooks');
    return (await sheetsOf(bytes)).map(sheet => sheet.getSheetValues());
  },
};

/** What a reply says to its reader. A file's bytes are compressed, and hold the time. */
export const contentsOf = ({ headers, body }) =>
  Buffer.isBuffer(body)
    ? (readers[headers.get('content-type')] ?? String)(body)
    : body;
