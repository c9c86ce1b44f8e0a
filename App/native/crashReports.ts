import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setAttributes,
} from '@react-native-firebase/crashlytics';
import { getModel, getReadableVersion } from 'react-native-device-info';

import type { CrashReports } from '@app/device/CrashReports';

import { withoutData } from './withoutData';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

/** A debug build, and one made without Firebase's settings, reports nothing. */
export function startCrashReports(): CrashReports | undefined {
  if (__DEV__ || getApps().length === 0) return undefined;

  const crashlytics = getCrashlytics();
  const record = (error: unknown) =>
    recordError(crashlytics, withoutData(error));
  setAttributes(crashlytics, {
    model: getModel(),
    version: getReadableVersion(),
  }).catch(record);

  // Crashlytics has just set this handler, which would send the message as it is.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportCrash(withoutData(error), isFatal),
  );
  // Its own tracker watches a polyfill, and Hermes has promises of its own.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, reason) => record(reason),
  });
  return { record };
}
