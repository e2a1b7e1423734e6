import * as Sentry from '@sentry/react-native';

// An error's message can hold a document path or a value that the user entered, so its code is sent instead.
function redactEvent({ breadcrumbs, extra, message, request, user, ...event }, { originalException }) {
  const value = String(originalException?.code ?? 'no-code');
  const exceptions = event.exception?.values ?? [];

  return { ...event, exception: { values: exceptions.map((exception) => ({ ...exception, value })) } };
}

/** Reports each error's type, code and stack trace. Without a dsn, nothing is reported. */
export function createCrashReporter({ dsn }) {
  if (!dsn) {
    return { captureError() {} };
  }

  // Native crashes bypass beforeSend, so the other options stop the collection itself.
  Sentry.init({
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: redactEvent,
    dsn,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });

  return {
    captureError(error, { source }) {
      Sentry.captureException(error, { tags: { source } });
    },
  };
}
