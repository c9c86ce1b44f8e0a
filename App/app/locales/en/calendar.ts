export const calendar = {
  previousYear: 'Previous year',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  nextYear: 'Next year',
  period: 'Period',
  pickFirst: 'Pick the first day, then the last.',
  pickLast: 'Now pick the last day, or show just this one.',
  show: 'Show',
};
