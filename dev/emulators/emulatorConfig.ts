import firebaseConfig from '../../firebase.emulators.json';

/** The `demo-` prefix stops the Firebase CLI from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-gipfelplus';
export const LOOPBACK_HOST = '127.0.0.1';
export const AUTH_PORT = firebaseConfig.emulators.auth.port;
export const FIRESTORE_PORT = firebaseConfig.emulators.firestore.port;
export const FUNCTIONS_PORT = firebaseConfig.emulators.functions.port;
export const WEATHER_PORT = 5002;
export const WEATHER_BASE_URL = `http://${LOOPBACK_HOST}:${WEATHER_PORT}`;
