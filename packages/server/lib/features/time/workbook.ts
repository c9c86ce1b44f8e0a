import type ExcelJS from 'exceljs';

import type { FileLanguage } from '@unbolt/data/route';
import type { Shift, TimeMark, TimesheetRow } from '@unbolt/data/time/schema';
import { endsOf } from '@unbolt/data/time/shifts';

import {
  literal,
  momentColumn,
  textColumn,
  wallClock,
  writeWorkbook,
} from '../../xlsx';
import { timeWords } from './words';

interface Timesheet {
  language: FileLanguage;
  timeZone: string;
  days: string[];
  rows: TimesheetRow[];
  shifts: Shift[];
}

const hoursColumn = { width: 8, style: { numFmt: '0.00' } };

function addHours(book: ExcelJS.Workbook, { language, days, rows }: Timesheet) {
  const words = timeWords[language];
  const sheet = book.addWorksheet(words.timesheet, {
    views: [{ state: 'frozen', xSplit: 1, ySplit: 1 }],
  });
  sheet.columns = [
    textColumn(words.member, 28),
    { header: words.hours, ...hoursColumn },
    { header: words.daysWorked, width: 8 },
    { header: words.toReview, width: 13 },
    ...days.map(day => ({ header: day.slice(8), ...hoursColumn, width: 6 })),
  ];
  sheet.getRow(1).font = { bold: true };
  for (const row of rows) {
    const hours = new Map(row.days.map(each => [each.day, each.minutes / 60]));
    sheet.addRow([
      literal(row.name),
      row.minutes / 60,
      row.daysWorked,
      row.toReview,
      ...days.map(day => hours.get(day) ?? null),
    ]);
  }
  sheet.commit();
}

function addShifts(book: ExcelJS.Workbook, timesheet: Timesheet) {
  const words = timeWords[timesheet.language];
  const localTime = wallClock(timesheet.timeZone);
  // Without seconds, as the hours are counted.
  const minuteOf = (mark?: TimeMark) =>
    mark ? localTime(`${mark.at.slice(0, 16)}Z`) : null;
  const sheet = book.addWorksheet(words.shifts, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  sheet.columns = [
    { header: words.day, width: 12, style: { numFmt: 'yyyy-mm-dd' } },
    textColumn(words.member, 28),
    momentColumn(words.arrival),
    momentColumn(words.leave),
    { header: words.hours, ...hoursColumn },
    textColumn(words.status, 32),
    textColumn(words.reason, 48),
  ];
  sheet.getRow(1).font = { bold: true };
  for (const shift of [...timesheet.shifts].reverse()) {
    const { arrival, leave } = endsOf(shift.marks);
    const cells = [
      new Date(shift.day),
      shift.userName,
      minuteOf(arrival),
      minuteOf(leave),
      shift.minutes / 60,
      words.statuses[shift.status],
      shift.marks.flatMap(mark => mark.rejectReason ?? []).join('; ') || null,
    ];
    sheet.addRow(cells.map(literal)).commit();
  }
  sheet.commit();
}

export const writeTimesheet = (timesheet: Timesheet) =>
  writeWorkbook(book => {
    addHours(book, timesheet);
    addShifts(book, timesheet);
  });
