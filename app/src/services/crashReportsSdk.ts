import * as Sentry from '@sentry/react-native';
import { withoutLearnerText } from './crashReportsFilter';

export function start(dsn: string): void {
  Sentry.init({
    dsn,
    beforeSend: withoutLearnerText,
    // These also reach the native SDKs, whose own crash reports do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
}

export function report(error: unknown): void {
  Sentry.captureException(error);
}
