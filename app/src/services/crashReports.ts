let sdk: typeof import('./crashReportsSdk') | undefined;

/** Called once, before the first render. Without a DSN, Sentry is never loaded. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  sdk = require('./crashReportsSdk');
  sdk?.start(dsn);
}

export function reportCrash(error: unknown): void {
  sdk?.report(error);
}
