import type { CrashReports } from '@app/device/CrashReports';

let reports: CrashReports | undefined;

export function sendFaultsTo(crashReports: CrashReports | undefined): void {
  reports = crashReports;
}

/** For an error that should not have happened, and that the app survives. */
export function reportFault(error: unknown): void {
  console.error(error);
  reports?.record(error);
}
