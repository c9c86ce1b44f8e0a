import { fixOf, fixOptions, type Location } from '@app/device/Location';

const PROMPT_MS = 15_000;

export const location: Location = {
  read: () =>
    new Promise(resolve => {
      if (!isSecureContext) return resolve({ barrier: 'insecure' });
      // The browser's own timeout does not run while its prompt goes unanswered.
      setTimeout(() => resolve({}), PROMPT_MS + fixOptions.timeout);
      navigator.geolocation.getCurrentPosition(
        // With a maximumAge of 0 the browser vouches that the fix is new.
        ({ coords }) => resolve({ fix: fixOf(coords, 0) }),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? { barrier: 'denied' } : {},
          ),
        fixOptions,
      );
    }),
};
