/** What can go wrong on the device's side. The server's refusals are worded in `Data/`. */
export const failures = {
  offline: 'No connection to the server.',
  needs_discarded:
    'It refers to a card that was discarded. Edit it to choose another.',
  unexpected: 'Something went wrong. Try again.',
  storage_failed:
    'Could not save on this device. Free some space and try again.',
  sent_over_another:
    'Sent: {{title}}. This card was also updated elsewhere; see its history.',
  article_replaced:
    'Article {{article}} was already taken. The part is now {{title}}.',
  screen_missing:
    'This screen could not be loaded. The app may have been updated.',
  upload_refused:
    'A photo was not saved. See Sync, under the cloud icon on Home.',
  upload_stopped: 'Sending was stopped.',
  message_unsent: 'A message was not sent. It waits in its chat.',
  attachment_lost: 'Its file is no longer on this device.',
  file_failed: 'The file could not be made. Try again.',
  earlier_attempt_went_through:
    'Your earlier attempt went through. Check it before you try again.',
};
