/** Called once, before the first render. */
export function startCrashReports(): void {}
