import ExcelJS from 'exceljs';

/** exceljs undoes XLSX's `_x0041_` spelling only in shared strings, and ours are inline. */
const unspelled = text =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );

/** A workbook's sheets, by a reader that shares no code with our writer. */
export async function sheetsOf(bytes) {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(bytes);
  for (const sheet of worksheets) {
    sheet.eachRow(row =>
      row.eachCell(cell => {
        if (typeof cell.value === 'string') cell.value = unspelled(cell.value);
      }),
    );
  }
  return worksheets;
}
