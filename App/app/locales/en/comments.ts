export const comments = {
  title: 'Comments',
  action: 'Comment',
  new: 'New comment',
  text: 'Comment',
  hint: 'Everyone in the company can read it.',
};
