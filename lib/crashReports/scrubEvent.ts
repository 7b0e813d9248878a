import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** A line of a multi-line message can be misread as a frame, but does not name a bundle. */
function isBundleFrame({ filename = '' }: StackFrame): boolean {
  return /^(app|https?):\/\/\S+\.(js|bundle|jsbundle)$/.test(filename);
}

function scrubFrame({
  filename,
  function: functionName,
  lineno,
  colno,
  in_app,
}: StackFrame): StackFrame {
  return { filename, function: functionName, lineno, colno, in_app };
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(isBundleFrame).map(scrubFrame) },
  };
}

/**
 * Keeps an allowlist of fields. Messages, breadcrumbs and URLs are dropped whole, since no pattern
 * can recognize everything that a user may have typed.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
