import type { Fix } from '@unbolt/data/time/schema';

/** `insecure` is a page without https. */
export type LocationBarrier = 'denied' | 'insecure';

/** With neither, the device was allowed to look and found nothing in time. */
export interface LocationReading {
  fix?: Fix;
  barrier?: LocationBarrier;
}

export interface Location {
  /** Asks for permission if need be, and takes one new fix. */
  read(): Promise<LocationReading>;
  /** Absent in a browser, whose settings no page can open. */
  openSettings?(): Promise<void>;
}

export const fixOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  timeout: 20_000,
};

export const fixOf = (
  coords: { latitude: number; longitude: number; accuracy: number },
  ageS: number,
): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  ageS,
});
