export interface CrashReports {
  /** An error that the app survived. Nothing that a user typed or was sent leaves the device. */
  record(error: unknown): void;
}
