import { Platform } from 'react-native';
import Geolocation from '@react-native-community/geolocation';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import { fixOf, fixOptions, type Location } from '@app/device/Location';

// Android 12 ignores a request for the precise position alone.
const [precise, ...approximate] =
  Platform.OS === 'ios'
    ? ([PERMISSIONS.IOS.LOCATION_WHEN_IN_USE] as const)
    : ([
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ] as const);

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const location: Location = {
  async read() {
    const status = (await requestMultiple([precise, ...approximate]))[precise];
    if (status === RESULTS.UNAVAILABLE) return {};
    if (status !== RESULTS.GRANTED) return { barrier: 'denied' };
    return new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords, timestamp }) =>
          resolve({
            fix: fixOf(coords, Math.max(Date.now() - timestamp, 0) / 1000),
          }),
        () => resolve({}),
        fixOptions,
      ),
    );
  },
  openSettings: () => openSettings('application'),
};
