// Jest applies this file to every import of the library. Under the iOS and Android presets it loads the
// real library without Node's Buffer, as on Hermes: with a native Buffer, the library assumes that
// TextDecoder is complete, and Expo's UTF-8-only TextDecoder then throws.
const nodeBuffer = globalThis.Buffer;
if (Symbol.for('expo.builtin') in TextDecoder) Object.assign(globalThis, { Buffer: undefined });
try {
  module.exports = jest.requireActual('@exodus/bytes/encoding-lite.js');
} finally {
  Object.assign(globalThis, { Buffer: nodeBuffer });
}
