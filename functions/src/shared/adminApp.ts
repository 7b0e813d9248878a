import { initializeApp, type App } from 'firebase-admin/app';

let app: App | undefined;

/** Initializes on first use: function discovery loads this module without credentials. */
export function getAdminApp(): App {
  app ??= initializeApp();
  return app;
}
