export const time = {
  title: 'Work time',
  offShift: 'Not on shift',
  offShiftHint: 'Mark your arrival once you are at a warehouse.',
  since: 'Since {{time}} · {{duration}}',
  mark: { in: 'Mark arrival', out: 'Mark leave' },
  markAnyway: {
    in: 'Start a new shift instead',
    out: 'Mark leave without an arrival',
  },
  saved: {
    in: 'Arrival saved',
    out: 'Leave saved',
    offsite: 'Leave saved and flagged as off-site',
  },
  needsConnection:
    'A mark needs a connection, because the server notes its time. A manager can enter one that you could not make.',
  checkDistance: 'Check the distance',
  locating: 'Finding your position…',
  metresFrom: '{{amount}} m from {{name}}',
  kilometresFrom: '{{amount}} km from {{name}}',
  onSite: 'On site',
  offsite: 'Off-site',
  noPosition: 'Position not confirmed',
  manual: 'Entered by a manager',
  noLocation: {
    denied: {
      title: 'Unbolt may not use your location.',
      hint: 'An arrival cannot be marked without it. Allow precise location in Settings.',
    },
    deniedToSite: {
      title: 'The browser blocks your location.',
      hint: 'An arrival cannot be marked without it. Press the icon beside the page’s address and allow location in the site’s settings.',
    },
    insecure: {
      title: 'Location needs an https address.',
      hint: 'Browsers keep it from other pages. Ask whoever runs your server for https, or use the phone app.',
    },
  },

  history: 'History',
  noShifts: 'No shifts yet',
  noShiftsHint: 'Your shifts and hours will be listed here.',
  noShiftsThen: 'No shifts in this period',
  shift: 'Shift',
  marks: 'Marks',
  day: 'Day',
  weekdayPattern: 'ddd',
  member: 'Employee',
  status: 'Status',
  worked: 'Worked',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  types: { in: 'Arrival', out: 'Leave' },
  statuses: {
    open: 'On shift',
    awaiting: 'Awaiting confirmation',
    flagged: 'Left off-site',
    closed: 'Accepted',
    rejected: 'Rejected',
  },
  explanations: {
    awaiting:
      'This shift lacks a mark. It earns no hours until a manager enters the missing time.',
    flagged:
      'The leave was not marked at a warehouse. The hours count unless a manager rejects it.',
    rejected: 'This shift was rejected, and earns no hours.',
  },

  atWork: 'At work now',
  review: 'To review',
  nothingToReview: 'Nothing to review',
  nothingToReviewHint: 'Off-site leaves and shifts that lack a mark come here.',
  accept: 'Accept',
  enter: { in: 'Enter the arrival time', out: 'Enter the leave time' },
  timeOf: { in: 'Arrival time', out: 'Leave time' },
  addShift: 'Add a shift',
  clockPattern: 'hh:mm',
  reject: {
    action: 'Reject',
    shift: 'Reject shift',
    in: 'Reject arrival',
    out: 'Reject leave',
    shiftHint: 'The employee sees the reason. The shift will earn no hours.',
    markHint:
      'The employee sees the reason. You can then enter the right time.',
  },
  restore: {
    shift: 'Restore shift',
    in: 'Restore arrival',
    out: 'Restore leave',
  },
  reason: 'Reason',
  reasonGiven: 'Reason: {{reason}}',

  timesheet: 'Timesheet',
  export: 'Export',
  unreviewed_one: '{{count}} shift of this month is still to review.',
  unreviewed_other: '{{count}} shifts of this month are still to review.',
  legend:
    'Hours by day of arrival.  • on shift   ? awaiting confirmation   ! left off-site   × rejected',

  position: {
    title: 'Position',
    here: 'Use my current position',
    lat: 'Latitude',
    lng: 'Longitude',
    radius: 'Radius, m',
    hint: 'Staff can mark their arrival within this radius.',
  },
};
