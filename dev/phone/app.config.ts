// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';

import productionConfig from '../../app.config';

/** Rewrites each path that is relative to the repository root, so that it resolves from this directory. */
function rebasePaths(value: unknown): unknown {
  if (typeof value === 'string') return value.replace(/^\.\//, '../../');
  if (Array.isArray(value)) return value.map(rebasePaths);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, rebasePaths(child)]));
}

export default rebasePaths(productionConfig);
