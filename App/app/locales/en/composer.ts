export const composer = {
  message: 'Message',
  caption: 'Add a caption',
  send: 'Send',
  attach: 'Attach',
  gallery: 'Photo or video',
  record: 'Record a video, up to {{limit}} min',
  file: 'File, up to {{limit}} MB',
  paste: 'Paste a copied picture or file',
  nothingCopied:
    'There is no picture or file on the clipboard. Copy one first.',
  replyTo: 'Reply to {{name}}',
  cancelReply: 'Cancel the reply',
  opening: 'Opening…',
  confirm: {
    photo: 'Send this photo?',
    video: 'Send this video?',
    audio: 'Send this recording?',
    file: 'Send this file?',
  },
  confirmMany_one: 'Send {{count}} attachment?',
  confirmMany_other: 'Send {{count}} attachments?',
  remove: 'Remove {{name}}',
  dismiss: 'Dismiss',
  tooMany:
    'A message holds at most {{limit}} attachments. Send the rest in the next one.',
  tooLong:
    'A message can be at most {{limit}} characters, and this one has {{length}}. Send it in parts.',
  sending: 'Sending…',
  inLine: 'Waiting its turn',
  waitingForSignal: 'Waiting for a connection',
  compressing: 'Compressing {{percent}}%',
  notSent: 'Not sent. {{reason}}',
  retry: 'Retry',
  discard: 'Discard',
  discardTitle: 'Discard this message?',
  discardText: 'Its text and attachments will be lost.',
  start: 'Start recording',
  stop: 'Stop recording',
  recordingFailed: 'The video did not come out. Record it again.',
  noCamera: {
    denied:
      'A video needs the camera and the microphone. Allow both in Settings.',
    deniedToSite:
      'Press the icon beside the page’s address, and allow the camera and the microphone.',
    missing:
      'A video needs a camera and a microphone. Connect them, or attach a video that you have.',
    insecure:
      'Ask whoever runs your server for https. Until then, attach a video from the gallery.',
    failed:
      'Close other apps that use the camera or the microphone, and try again.',
  },
};
