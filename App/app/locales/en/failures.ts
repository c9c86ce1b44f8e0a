/** What can go wrong on the device's side. The server's refusals are worded in `Data/`. */
export const failures = {
  offline: 'No connection to the server.',
  unexpected: 'Something went wrong. Try again.',
  file_failed: 'The file could not be made. Try again.',
  earlier_attempt_went_through:
    'Your earlier attempt went through. Check it before you try again.',
};
