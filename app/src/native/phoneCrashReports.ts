import * as Sentry from '@sentry/react-native';
import {pick} from 'es-toolkit';
import type {Device} from './device';

const BUNDLE_FILE = /(^|\/)(main\.jsbundle|index\.android\.bundle)$/;

/** Without its message, which can quote a client. */
function bareException({
  type = '',
  value = '',
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  // The stack parser can take a message's later lines for frames, and their words for function names.
  const namesAreSafe = !value.includes('\n');
  return {
    type: /^\w*(Error|Exception)$/.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(({filename = ''}) => BUNDLE_FILE.test(filename))
        .map(frame => ({
          ...pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
          function: namesAreSafe ? frame.function : undefined,
        })),
    },
  };
}

/** Builds the report from what is known to be safe, rather than removing what is known not to be. */
function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {device, os} = event.contexts ?? {};
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'platform',
      'level',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: {device: {model: device?.model}, os: {name: os?.name, version: os?.version}},
    exception: {values: event.exception?.values?.map(bareException)},
  };
}

/** Crashes only, and nothing at all without a DSN. */
export function phoneCrashReports(dsn: string | undefined): Device['reportCrash'] {
  if (!dsn) return () => undefined;
  // beforeSend never reaches the native side, so what that side collects is switched off here.
  // Sample rates are left out: even a rate of 0 installs tracing, profiling or replay.
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAppHangTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableMemoryIntrospection: false,
    enableNetworkBreadcrumbs: false,
    beforeSend: withoutPersonalData,
  });
  return error => void Sentry.captureException(error);
}
