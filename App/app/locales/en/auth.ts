export const auth = {
  tagline: 'Stock, sales and team work for your yard',
  server: 'Server address',
  login: 'Email or phone',
  password: 'Password',
  show: 'Show what is typed',
  hide: 'Hide what is typed',
  signIn: 'Sign in',
  expired: 'Please sign in again to go on.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText: 'You will need your password to come back.',
  choose: {
    title: 'Choose a company',
    hint: 'You can switch at any time from Home.',
  },
  none: {
    title: 'No company yet',
    hint: 'Ask your manager to add you, then sign in again.',
  },
  roles: {
    owner: 'Owner',
    manager: 'Manager',
    warehouse: 'Warehouse worker',
    sales: 'Sales clerk',
  },
};
