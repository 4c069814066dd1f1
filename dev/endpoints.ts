import { emulators } from '../firebase.json';

export const LOOPBACK_HOST = '127.0.0.1';

export const PREVIEW_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The `demo-` prefix keeps the Firebase CLI from reaching any real project. */
export const EMULATOR_PROJECT_ID = 'demo-wayping';

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

/** The iperf3 server that `npm run dev:device` offers to a phone. */
export const DEVICE_IPERF3_PORT = 5201;
