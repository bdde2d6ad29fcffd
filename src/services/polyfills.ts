// Installs Expo's globals first, so that they do not replace those below.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto; `uuid` and `ics` call `crypto.getRandomValues`.
globalThis.crypto ??= { getRandomValues } as Crypto;
// Expo's decoder is UTF-8-only; `ensure-string` also needs UTF-16 and Windows-1252.
globalThis.TextDecoder = TextDecoder;
