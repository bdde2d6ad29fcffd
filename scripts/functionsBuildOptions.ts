import type { BuildOptions } from 'esbuild';

import functionsPackage from '../functions/package.json';

/** Bundles everything except the dependencies that Cloud Functions installs. */
export function createFunctionsBuildOptions(
  entryPoint: string,
  outputDirectory: string,
): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
