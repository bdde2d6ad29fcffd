import fc from 'fast-check';

import { createConvergenceProperty } from '../../../test/helpers/sync/convergenceProperty';
import { createMemoryAccount } from '../../../test/helpers/sync/memoryAccount';

test('three devices converge under skewed clocks, kills and faulty delivery', () =>
  fc.assert(createConvergenceProperty(createMemoryAccount), { numRuns: 500 }));
