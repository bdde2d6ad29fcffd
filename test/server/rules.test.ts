import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import {
  EMULATOR_PROJECT_ID,
  FIRESTORE_PORT,
  LOOPBACK_HOST,
} from '../../dev/emulators/emulatorConfig';

const OWNER_LISTABLE_PATHS = ['users/owner/records/visit:1', 'users/owner/photos/1'];
const OWNER_READABLE_PATHS = [...OWNER_LISTABLE_PATHS, 'users/owner', 'entitlements/owner'];
const CLOSED_PATHS = [
  'purchases/1',
  'forecastCache/1',
  'forecastUsage/1',
  'roles/owner',
  'users/owner/roles/admin',
];

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: {
      host: LOOPBACK_HOST,
      port: FIRESTORE_PORT,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});
afterAll(() => environment.cleanup());

describe.each(['owner', 'other', 'anonymous'])('%s', (user) => {
  let database: ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;

  beforeAll(() => {
    const context =
      user === 'anonymous'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(user);
    database = context.firestore();
  });

  describe.each([...OWNER_READABLE_PATHS, ...CLOSED_PATHS])('%s', (path) => {
    const canGet = user === 'owner' && OWNER_READABLE_PATHS.includes(path);
    const canList = user === 'owner' && OWNER_LISTABLE_PATHS.includes(path);

    test(`get is ${canGet ? 'allowed' : 'denied'}`, async () => {
      await (canGet ? assertSucceeds : assertFails)(database.doc(path).get());
    });

    test(`list is ${canList ? 'allowed' : 'denied'}`, async () => {
      await (canList ? assertSucceeds : assertFails)(database.doc(path).parent.get());
    });

    test('create, update and delete are denied', async () => {
      await assertFails(database.doc(path).set({ proUnlocked: true }));
      await environment.withSecurityRulesDisabled(async (serverContext) => {
        const storedDocument = serverContext.firestore().doc(path);
        await storedDocument.set({ uid: 'owner', proUnlocked: false });
        await assertFails(database.doc(path).update({ proUnlocked: true }));
        await assertFails(database.doc(path).update({ role: 'admin' }));
        await assertFails(database.doc(path).delete());
        await storedDocument.delete();
      });
    });
  });

  test.each(['records', 'photos'])('a collection group query on %s is denied', async (name) => {
    await assertFails(database.collectionGroup(name).get());
  });
});
