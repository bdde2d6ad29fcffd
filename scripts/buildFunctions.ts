import { buildSync } from 'esbuild';

import { createFunctionsBuildOptions } from './functionsBuildOptions';

buildSync(createFunctionsBuildOptions('functions/src/index.ts', 'functions/lib'));
