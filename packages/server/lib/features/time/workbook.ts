import type { FileLanguage } from '@unbolt/data/route';
import type { Shift, TimeMark, TimesheetRow } from '@unbolt/data/time/schema';
import { endsOf } from '@unbolt/data/time/shifts';
import {
  type Sheet,
  xlsxStream,
} from '@unbolt/integration-spreadsheets/writeXlsx';
import {
  type Cell,
  countCell,
  dayCell,
  hoursCell,
  momentCellsIn,
} from '@unbolt/integration-spreadsheets/xlsxCells';

import { bytesOf } from '../../bytesOf';
import { timeWords } from './words';

interface Timesheet {
  language: FileLanguage;
  timeZone: string;
  days: string[];
  rows: TimesheetRow[];
  shifts: Shift[];
}

function hoursSheet({ language, days, rows }: Timesheet): Sheet {
  const words = timeWords[language];
  function cellsOf(row: TimesheetRow): Cell[] {
    const hours = new Map(
      row.days.map(each => [each.day, hoursCell(each.minutes)]),
    );
    return [
      row.name,
      hoursCell(row.minutes),
      countCell(row.daysWorked),
      countCell(row.toReview),
      ...days.map(day => hours.get(day)),
    ];
  }
  return {
    name: words.timesheet,
    frozen: 'firstRowAndColumn',
    columns: [
      { header: words.member, width: 28 },
      { header: words.hours, width: 8 },
      { header: words.daysWorked, width: 8 },
      { header: words.toReview, width: 13 },
      ...days.map(day => ({ header: day.slice(8), width: 6 })),
    ],
    slices: [rows.map(cellsOf)],
  };
}

function shiftsSheet({ language, timeZone, shifts }: Timesheet): Sheet {
  const words = timeWords[language];
  const momentCell = momentCellsIn(timeZone);
  // Without seconds, as the hours are counted.
  const minuteOf = (mark?: TimeMark) =>
    mark && momentCell(`${mark.at.slice(0, 16)}Z`);
  function cellsOf(shift: Shift): Cell[] {
    const { arrival, leave } = endsOf(shift.marks);
    return [
      dayCell(shift.day),
      shift.userName,
      minuteOf(arrival),
      minuteOf(leave),
      hoursCell(shift.minutes),
      words.statuses[shift.status],
      shift.marks.flatMap(mark => mark.rejectReason ?? []).join('; '),
    ];
  }
  return {
    name: words.shifts,
    frozen: 'firstRow',
    columns: [
      { header: words.day, width: 12 },
      { header: words.member, width: 28 },
      { header: words.arrival, width: 18 },
      { header: words.leave, width: 18 },
      { header: words.hours, width: 8 },
      { header: words.status, width: 32 },
      { header: words.reason, width: 48 },
    ],
    slices: [shifts.map(cellsOf).reverse()],
  };
}

export const writeTimesheet = (timesheet: Timesheet) =>
  bytesOf(xlsxStream([hoursSheet(timesheet), shiftsSheet(timesheet)]));
