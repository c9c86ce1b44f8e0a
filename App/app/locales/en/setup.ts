export const setup = {
  unclaimed: {
    title: 'Not set up yet',
    hint: 'This server has no company. Only its set-up link can make the first one.',
    look: 'Look at what the server printed when it was started with “npm start”.',
    open: 'Open the link there that has “/setup#” in it, from start to end.',
    lost: 'Lost it? Restart the server, and it prints the link again.',
    check: 'Check again',
  },
  page: 'Setting up Unbolt · step {{number}} of {{total}}',
  company: {
    title: 'Your company',
    hint: 'Working days follow this time zone, and all prices are in this currency. Both can be changed until the first payment.',
  },
  places: {
    title: 'Parts and money',
    hint: 'You can rename these and add more at any time.',
  },
  owner: { title: 'The owner’s account' },
  search: { timeZone: 'City or country', currency: 'Name or code' },
  change: {
    title: 'Change to {{value}}?',
    timeZone:
      'Days and shifts will follow this zone for everyone in the company.',
    currency: 'Prices and balances keep their figures. Nothing is converted.',
    action: 'Change',
  },
  warehouse: 'First warehouse',
  desk: 'First cash desk',
  firstWarehouse: 'Main warehouse',
  firstDesk: 'Main desk',
  next: 'Next',
  finish: 'Create the company',
  firstSteps: 'First steps',
  progress: '{{done}} of {{total}}',
  done: 'Done',
  hide: 'Hide',
  steps: {
    stock: {
      title: 'Bring your stock in',
      hint: 'Import a CSV or Excel file',
    },
    shelves: {
      title: 'Set up your shelves',
      hint: 'So that every part has a place',
    },
    team: { title: 'Invite your team', hint: 'Send each person a link' },
    phone: {
      title: 'Connect a phone',
      hint: 'To scan tags and photograph parts',
    },
    details: {
      title: 'Fill in company details',
      hint: 'They go on invoices and receipts',
    },
  },
  phoneQr: 'QR code with the server’s address',
  phoneHint:
    'Open Unbolt on the phone, tap “Scan a QR code” and sign in. The code holds only the address, so anyone may see it.',
};
