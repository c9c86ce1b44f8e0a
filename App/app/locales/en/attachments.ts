export const attachments = {
  types: { photo: 'Photo', video: 'Video', audio: 'Audio', file: 'File' },
  open: {
    photo: 'Open photo {{name}}',
    video: 'Play video {{name}}',
    audio: 'Play {{name}}',
    file: 'Open file {{name}}',
  },
  kilobytes: '{{size, number}} KB',
  megabytes: '{{size, number}} MB',
  share: 'Share',
  download: 'Download',
  cannotPlay: 'It cannot be played',
  cannotPlayHint:
    'Try again, or use the button above to open it in another app.',
};
