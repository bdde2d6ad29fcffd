import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators } from './connectToEmulators';
import { LOOPBACK_HOST } from './emulatorConfig';

const EMAIL = 'anna@example.com';
const PASSWORD = 'gipfelplus';

async function createTestLogin(): Promise<void> {
  const { auth } = connectToEmulators(LOOPBACK_HOST, inMemoryPersistence);
  await createUserWithEmailAndPassword(auth, EMAIL, PASSWORD);
  console.log(`\nThe Firebase emulators are ready. Test login: ${EMAIL}, password: ${PASSWORD}\n`);
}

void createTestLogin();
