/** Listens from launch, but downloads the SDK only when there is an error to report. */
export function startReporter(dsn: string): (error: unknown) => void {
  let isInitialized = false;

  async function sendError(error: unknown): Promise<void> {
    const { initializeSentry, captureException } = await import('./sentry');
    if (!isInitialized) initializeSentry({ dsn, defaultIntegrations: false });
    isInitialized = true;
    captureException(error);
  }

  function reportError(error: unknown): void {
    // An unhandled rejection here would be reported in turn, without end.
    sendError(error).catch(() => console.warn('Crash report was not sent: SDK failed to load'));
  }

  window.addEventListener('error', (event) => reportError(event.error));
  window.addEventListener('unhandledrejection', (event) => reportError(event.reason));
  return reportError;
}
