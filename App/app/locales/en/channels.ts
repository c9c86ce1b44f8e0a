export const channels = {
  title: 'Channels',
  hint: 'Mail, classifieds, marketplaces, calls and carriers',
  add: 'Add a channel',
  empty: 'No channels yet',
  emptyHint:
    'Connect your mailbox, a marketplace or your phone system, and answer every customer from one window.',
  channel: 'Channel',
  state: 'State',
  trouble: 'What is wrong',
  kinds: {
    mail: 'Mailbox',
    classifieds: 'Classifieds site',
    marketplace: 'Marketplace',
    telephony: 'Phone system',
    carrier: 'Carrier',
  },
  states: {
    connected: 'Connected',
    waiting: 'Not set up',
    failing: 'Not working',
    off: 'Off',
  },
  check: 'Check now',
  turnOn: 'Turn on',
  turnOff: 'Turn off',
  turnOffTitle: 'Turn off {{name}}?',
  turnOffText:
    'Nothing will come in or go out, and replies that are still waiting will fail. Its chats stay.',
  isOff: 'This channel is off. Nothing comes in or goes out.',
  isWaiting:
    'Give the event address and the secret to the provider. Its first event connects the channel.',
  receiving: 'Incoming mail',
  sending: 'Outgoing mail',
  replies: 'Replies',
  works: 'Works',
  chat: {
    off: '{{name}} is turned off, so replies cannot be sent.',
    siteOff: 'The site chat is turned off, so replies cannot be sent.',
    cannotSend: '{{name}} is not connected. Replies wait until it is back.',
    cannotReceive: '{{name}} cannot be read now, so new mail may be late.',
  },
  mailbox: {
    address: 'Email address',
    password: 'Password',
    keptPassword: 'Unchanged',
    user: 'User name',
    sameUser: 'The same as the address',
    passwordHint:
      'Gmail, Yandex and Mail.ru need an app password. It is stored encrypted and never shown again.',
    imap: 'Incoming mail (IMAP)',
    smtp: 'Outgoing mail (SMTP)',
    host: '{{side}} server',
    port: '{{side}} port',
    security: 'Encryption',
    securities: { tls: 'SSL/TLS', starttls: 'STARTTLS', none: 'No encryption' },
    unencrypted:
      'Without encryption, anyone on the way can read the password and the mail.',
    connection: 'Connection',
    test: 'Test the connection',
    footer:
      'New mail is collected every minute. It stays unread in the mailbox, and replies are copied to Sent.',
  },
  gateway: {
    name: 'Name',
    providerUrl: 'Address for replies',
    providerUrlHint:
      'The provider gives you this address. Replies wait until it is filled in.',
    nextStep:
      'After saving you get the address and the secret for the provider.',
    forProvider: 'For the provider',
    eventUrl: 'Event address',
    copyEventUrl: 'Copy the event address',
    secret: 'Secret',
    showSecret: 'Show the secret',
    copySecret: 'Copy the secret',
    copied: 'Copied',
    footer:
      'Requests are signed as Standard Webhooks. Anyone who has the secret can write to this channel.',
    lastEvent: 'Last event',
    noEvent: 'None yet',
    replace: 'Replace the secret',
    replaceTitle: 'Replace the secret?',
    replaceText:
      'The old one stops working at once. The channel is silent until the provider has the new one.',
    replaceAction: 'Replace',
  },
  faults: {
    unreachable: 'The channel’s server does not answer.',
    unknown_host: 'There is no server of this name.',
    private_address:
      'The address is on a private network, which this server may not reach.',
    bad_certificate: 'The server’s certificate cannot be trusted.',
    no_encryption: 'The server does not offer this encryption on this port.',
    wrong_password: 'The server refused the user name or the password.',
    wrong_secret: 'The provider does not accept this channel’s secret.',
    secret_lost:
      'The server’s key has changed. Enter the password again, or replace the secret.',
    no_address: 'The channel has no address for replies.',
    wrong_address: 'Nothing takes replies at this address.',
    sender_refused: 'The server does not send from this address.',
    server_error: 'The server answered with an error.',
    deferred: 'The server asked to try again later.',
    files_unreadable: 'The attached files cannot be read right now.',
    refused: 'The message was refused.',
    too_large: 'The files are too large for this channel.',
    turned_off: 'The channel was turned off.',
  },
  omissions: {
    too_large:
      'This mail is too large to show in full. Open it in your mailbox.',
    too_long: 'This is only the start. The whole text is in the attached file.',
    unreadable:
      'This mail could not be read in full. Its original is attached.',
  },
  showEarlier: 'Show quoted text',
  hideEarlier: 'Hide quoted text',
};
