import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

function pick<From extends object, Key extends keyof From>(
  from: From,
  ...keys: Key[]
): Pick<From, Key> {
  return Object.fromEntries(keys.map((key) => [key, from[key]])) as Pick<From, Key>;
}

/** A stack begins with the message, and a line of it such as "at night" is parsed as a frame. */
const isCode = (frame: StackFrame): boolean =>
  frame.lineno !== undefined && (frame.colno !== undefined || frame.platform === 'java');

function place(frame: StackFrame): StackFrame {
  return {
    ...pick(frame, 'function', 'module', 'lineno', 'colno', 'in_app', 'platform'),
    filename: frame.filename?.replace(/[?#].*/, ''),
  };
}

function kindAndPlace({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: type && /^[\w.]*(Error|Exception|Failure|Rejection)$/.test(type) ? type : 'Error',
    value: 'Message withheld',
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCode).map(place) },
  };
}

/**
 * Rebuilds a report from the fields that cannot hold what a learner wrote or read. An error's
 * message goes too: any code may quote its input there, and no pattern can recognise a question.
 */
export function withoutLearnerText(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const userAgent = event.request?.headers?.['User-Agent'];
  return {
    ...pick(event, 'type', 'event_id', 'timestamp', 'level', 'platform', 'sdk', 'debug_meta'),
    ...pick(event, 'release', 'dist', 'environment'),
    exception: { values: event.exception?.values?.map(kindAndPlace) },
    contexts: { os: os && pick(os, 'name', 'version'), device: device && pick(device, 'model') },
    request: userAgent ? { headers: { 'User-Agent': userAgent } } : undefined,
  };
}
