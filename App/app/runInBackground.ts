import { configureStore } from '@reduxjs/toolkit';
import { getStoredState } from 'redux-persist';

import { ApiClient } from '@app/data/ApiClient';
import type { Errand } from '@app/data/Errand';
import { failureOf } from '@app/data/Failure';
import { sessionSlice, type SessionState } from '@app/data/session/slice';
import { stateOnDisk } from '@app/data/stored';
import type { Device } from '@app/device/Device';
import { announceAll, forgetAll } from '@app/features/notifications/announce';
import { languageOf, type Preferences } from '@app/features/settings/slice';
import { blankWidget, refreshWidget } from '@app/features/widget/snapshot';
import { createI18n } from '@app/locales/createI18n';

interface SavedState {
  session?: SessionState;
  preferences?: Preferences;
}

/**
 * What a phone does when the system wakes it. The app may be running too, so
 * its state is only read, and its refresh token is used under the same lock.
 */
export async function runInBackground(device: Device): Promise<void> {
  const saved: SavedState | undefined = await getStoredState(
    stateOnDisk(device.storage),
  );
  if (!saved?.session?.account) return;

  const store = configureStore({
    reducer: { session: sessionSlice.reducer },
    preloadedState: { session: saved.session },
  });
  const errand: Errand = {
    device,
    client: new ApiClient(device, () => store),
    i18n: await createI18n(languageOf(saved.preferences, device)),
    session: () => store.getState().session,
  };
  await Promise.all([
    announceAll(errand).catch(failureOf),
    refreshWidget(errand).catch(failureOf),
  ]);
  if (!errand.session().account) {
    await Promise.all([forgetAll(errand), blankWidget(errand)]);
  }
}
