export const notifications = {
  title: 'Notifications',
  permission: {
    granted: 'On',
    unasked: 'Off',
    denied: 'Blocked',
    unavailable: 'Unavailable',
  },
  allow: 'Turn on notifications',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  denied: {
    phone:
      'This phone blocks notifications from Unbolt. Allow them in its settings, then come back.',
    browser:
      'The browser blocks notifications from Unbolt. Click the icon beside the page’s address and allow them in the site’s settings.',
  },
  unavailable:
    'This browser can’t show them here. They need an https address, and on an iPhone the page must be added to the Home Screen.',
  lateness: {
    phone:
      'They come at once while Unbolt is open. When it is closed, the phone checks every 15 minutes at best, and can put that off for hours to save its battery. After a force quit it doesn’t check until you open Unbolt.',
    browser:
      'They come at once while Unbolt is open in any tab. With every tab closed, nothing comes until you open it again.',
  },
  tellMe: 'Tell me about',
  switchesHint: 'These apply to all your devices, in this company.',
  topics: {
    chats: { title: 'Team chats', hint: 'Except those that you have muted' },
    deals: { title: 'Deal steps', hint: 'Each step’s line in the deals group' },
    customers: {
      title: 'Customers’ messages',
      hint: 'Chat, mail, classifieds and marketplaces',
    },
    tasks: { title: 'Tasks', hint: 'Given to you, or yours that are done' },
    marks: {
      title: 'My shift marks',
      hint: 'Accepted or rejected by a manager',
    },
    reviews: {
      title: 'Marks to review',
      hint: 'Off-site leaves and unclosed shifts',
    },
  },
  task_given: 'New task from {{name}}',
  task_done: '{{name}} finished a task',
  markDue: 'A mark to review: {{name}}',
  markAccepted: 'Your mark was accepted',
  markRejected: 'Your mark was rejected',
  backlog_one: '{{count}} new notification',
  backlog_other: '{{count}} new notifications',
  closeSheet: 'That is in another company. It opens when you close this form.',
};
