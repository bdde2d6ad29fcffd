import { useEffect, useState } from 'react';

import { NewerSchemaError } from '../services/storage/storageErrors';
import { openAppStore, type AppStore } from '../store/openAppStore';
import { useServices } from './useServices';

type StoreState =
  | { status: 'loading' }
  | { status: 'readFailure' | 'newerSchema' }
  | { status: 'ready'; store: AppStore };

export function useOpenedStore(): [storeState: StoreState, retryOpening: () => void] {
  const services = useServices();
  const [storeState, setStoreState] = useState<StoreState>({ status: 'loading' });
  const isLoading = storeState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    openAppStore(services).then(
      (store) => setStoreState({ status: 'ready', store }),
      (error: unknown) => {
        const isNewerSchema = error instanceof NewerSchemaError;
        if (!isNewerSchema) services.crashReporter.reportError(error);
        setStoreState({ status: isNewerSchema ? 'newerSchema' : 'readFailure' });
      },
    );
  }, [isLoading, services]);

  return [storeState, () => setStoreState({ status: 'loading' })];
}
