import type { AppServices } from '../services/AppServices';
import { NewerSchemaError } from '../services/storage/storageErrors';
import { openAppStore, type AppStore } from './openAppStore';

export type StoreState =
  { status: 'readFailure' | 'newerSchema' } | { status: 'ready'; store: AppStore };

/** Opens the store and classifies a failure. Never rejects. */
export async function loadStoreState(services: AppServices): Promise<StoreState> {
  try {
    return { status: 'ready', store: await openAppStore(services) };
  } catch (error) {
    if (error instanceof NewerSchemaError) return { status: 'newerSchema' };
    services.crashReporter.reportError(error);
    return { status: 'readFailure' };
  }
}
