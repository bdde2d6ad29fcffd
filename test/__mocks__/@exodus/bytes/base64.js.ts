// The library detects its platform once, at the first import. The mock of encoding-lite.js controls that.
import '@exodus/bytes/encoding-lite.js';

module.exports = jest.requireActual('@exodus/bytes/base64.js');
