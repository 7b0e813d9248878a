import firebaseConfig from '../firebase.json';

/** The `demo-` prefix keeps the Firebase tools from contacting any real project. */
export const PROJECT_ID = 'demo-koyubi';
export const LOOPBACK_HOST = '127.0.0.1';

const { auth, firestore, functions } = firebaseConfig.emulators;

export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  standIns: 5055,
  metro: 8081,
};

export function getOrigin(service: keyof typeof PORTS, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS[service]}`;
}
