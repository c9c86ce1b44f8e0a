export const widget = {
  asOf: 'As of {{time}}',
  open: 'Open Unbolt to see today’s figures',
  signIn: 'Sign in to see today’s figures',
};
