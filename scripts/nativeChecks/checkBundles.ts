import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|scripts)\/|\/node_modules\/(maplibre-gl|idb-keyval|react-native-web)\//;
/** Library code that the Metro configuration and the choice of entry points keep out. */
const UNUSED_SOURCE_PATTERN =
  /\/(@sentry-internal\/replay|@sentry\/core\/build\/cjs|styled-components\/.*\/features\/|date-fns\/locale\/|@expo\/vector-icons\/build\/Icons|@expo-google-fonts\/\w+\/index)/;
/** With a global `Buffer`, `@exodus/bytes` assumes a complete `TextDecoder`; Expo's is UTF-8-only. */
const GLOBAL_BUFFER_PATTERN = /\b(global|globalThis|window|self)\.Buffer\s*(\|\||\?\?)?=(?!=)/;

/** Exports the production entry point for both platforms and checks what the bundles contain. */
export function checkBundles(): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo([
    'export',
    '--platform=android',
    '--platform=ios',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  for (const platform of ['android', 'ios']) {
    const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
    assert(sourceMapName, `${bundleDirectory} contains no source map`);
    const sourceMapPath = path.join(bundleDirectory, sourceMapName);
    const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
      sources: string[];
      sourcesContent: (string | null)[];
    };

    assert(sources.includes('/src/App.tsx'), `${platform} bundle must contain /src/App.tsx`);
    const excludedSources = sources.filter(
      (source) => DEVELOPMENT_SOURCE_PATTERN.test(source) || UNUSED_SOURCE_PATTERN.test(source),
    );
    assert.equal(
      excludedSources.length,
      0,
      `${platform} bundle contains development or unused code: ${excludedSources.join(', ')}`,
    );
    const polyfillIndex = sourcesContent.findIndex((code) =>
      GLOBAL_BUFFER_PATTERN.test(code ?? ''),
    );
    assert.equal(polyfillIndex, -1, `${sources[polyfillIndex]} installs a global Buffer`);
    const { size } = statSync(sourceMapPath.replace(/\.map$/, ''));
    console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB`);
  }
}
