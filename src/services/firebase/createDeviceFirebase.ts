import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { environment } from '../../config/environment';
import type { ConnectFirebase, FirebaseConnection } from './FirebaseConnection';
import { initializeConnection } from './initializeConnection';

export function createDeviceFirebase(): ConnectFirebase | null {
  const {
    firebaseApiKey: apiKey,
    firebaseProjectId: projectId,
    firebaseAppId: appId,
  } = environment;
  if (!apiKey || !projectId || !appId) return null;

  let connection: FirebaseConnection | undefined;
  return () =>
    (connection ??= initializeConnection(
      initializeApp({ apiKey, projectId, appId }),
      getReactNativePersistence(AsyncStorage),
    ));
}
