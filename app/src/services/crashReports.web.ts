let sdk: Promise<typeof import('./crashReportsSdk') | undefined> | undefined;

/** Sentry is a download of its own, made only when there is a DSN. The app runs if it is blocked. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  sdk = import('./crashReportsSdk').then(
    (loaded) => {
      loaded.start(dsn);
      return loaded;
    },
    () => undefined,
  );
}

export function reportCrash(error: unknown): void {
  void sdk?.then((loaded) => loaded?.report(error));
}
