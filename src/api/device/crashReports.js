import * as Sentry from '@sentry/react-native';

const KEPT = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const KEPT_OF_FRAME = ['filename', 'function', 'lineno', 'colno', 'in_app', 'platform'];

const only = (source, names) =>
  Object.fromEntries(names.filter(name => name in source).map(name => [name, source[name]]));

// A message of several lines can be mistaken for frames, which then hold its text.
const isCodeFrame = ({filename}) =>
  /^app:\/\/\/[\w.]+bundle$|^native$|^\[native code\]$/.test(filename);

/** Keeps only where the error happened. Its message, like anything else, may quote a record. */
const scrub = event => ({
  ...only(event, KEPT),
  contexts: only(event.contexts ?? {}, ['os']),
  exception: {
    values: (event.exception?.values ?? []).map(({type, mechanism, stacktrace}) => ({
      type: /^\w*Error$/.test(type) ? type : 'Error',
      mechanism: mechanism && only(mechanism, ['type', 'handled']),
      stacktrace: {
        frames: (stacktrace?.frames ?? [])
          .filter(isCodeFrame)
          .map(frame => only(frame, KEPT_OF_FRAME)),
      },
    })),
  },
});

/** Off without a DSN. With one, only crashes and unhandled errors are sent. */
export function createCrashReports({sentryDsn}) {
  if (!sentryDsn) return {report() {}};
  Sentry.init({
    dsn: sentryDsn,
    beforeSend: scrub,
    // Native crashes bypass `beforeSend`, so they must have nothing to carry.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoPerformanceTracing: false,
  });
  return {report: error => Sentry.captureException(error)};
}
