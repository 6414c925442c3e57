export interface CrashReports {
  report(error: unknown): void;
}

export const crashReports: CrashReports = { report: console.error };
