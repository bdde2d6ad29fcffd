import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { environment } from '../../config/environment';
import { createDeviceFirebase } from './createDeviceFirebase';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn() }));
jest.mock('firebase/app', () => ({ initializeApp: jest.fn(() => 'app') }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(() => 'auth'),
  getReactNativePersistence: jest.fn(() => 'persistence'),
}));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn(() => 'functions') }));

const CONFIGURATION = { firebaseApiKey: 'key', firebaseProjectId: 'project', firebaseAppId: 'id' };

test.each(Object.keys(CONFIGURATION))('createDeviceFirebase returns null without %s', (name) => {
  Object.assign(environment, CONFIGURATION, { [name]: undefined });
  expect(createDeviceFirebase()).toBeNull();
});

test('the SDK is initialised once, on first use, with AsyncStorage persistence', () => {
  Object.assign(environment, CONFIGURATION);
  const connectFirebase = createDeviceFirebase();
  expect(initializeApp).not.toHaveBeenCalled();

  const connection = connectFirebase?.();

  expect(connection).toEqual({ auth: 'auth', functions: 'functions' });
  expect(connectFirebase?.()).toBe(connection);
  expect(jest.mocked(initializeApp).mock.calls).toEqual([
    [{ apiKey: 'key', projectId: 'project', appId: 'id' }],
  ]);
  expect(getReactNativePersistence).toHaveBeenCalledWith(AsyncStorage);
  expect(initializeAuth).toHaveBeenCalledWith('app', { persistence: 'persistence' });
  expect(getFunctions).toHaveBeenCalledWith('app', 'europe-west3');
});
