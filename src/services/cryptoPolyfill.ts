import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto; `uuid` and `ics` call `crypto.getRandomValues`.
globalThis.crypto ??= { getRandomValues } as Crypto;
