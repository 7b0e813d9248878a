import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../endpoints';

// The Admin SDK takes emulator addresses from the environment only.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** The emulator's Firestore, without security rules. */
export const adminDatabase = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'seed'));
