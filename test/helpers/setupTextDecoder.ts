import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// The phone's decoder. That of Node.js 20 reads Windows-1252 as ISO-8859-1, which has no euro sign.
globalThis.TextDecoder = TextDecoder;
