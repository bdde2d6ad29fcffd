const iteratorPrototype: object = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

/** What Node provides, and neither Hermes, React Native nor Expo does on both platforms. */
const UNAVAILABLE_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ['Buffer', 'crypto', 'Iterator', 'WebAssembly', 'SharedArrayBuffer', 'Atomics']],
  [globalThis, ['BroadcastChannel', 'MessageChannel', 'CompressionStream', 'DecompressionStream']],
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
];

for (const [owner, names] of UNAVAILABLE_PROPERTIES)
  for (const name of names) Reflect.deleteProperty(owner, name);

// Libraries select their Hermes code paths by this global.
Object.assign(globalThis, { HermesInternal: {} });
