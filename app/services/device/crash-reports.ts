import { captureException, type ErrorEvent, type Exception, init } from '@sentry/react-native';

import { Failure } from '@/utils/failure';

export interface CrashReports {
  report(error: unknown): void;
}

/** A stack is parsed from text that starts with the message, whose lines can pass for calls. */
const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/** An error's message stays behind: it can quote whatever was being read or sent. */
function withoutMessage({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename = '', lineno }) => BUNDLE.test(filename) && lineno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Names what may leave the phone. Whatever else Sentry gathers, now or in future, is dropped. */
function keepAllowed(event: ErrorEvent, error: unknown): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment },
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    tags: error instanceof Failure ? { code: error.code } : {},
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}

/** With no DSN, Sentry is never started and a report goes nowhere. */
export function startCrashReports(dsn: string | undefined): CrashReports {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      // Reports made in native code would not pass through `beforeSend`.
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      beforeSend: (event, hint) => keepAllowed(event, hint.originalException),
    });
  }
  return { report: (error) => void captureException(error) };
}

export const crashReports = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
