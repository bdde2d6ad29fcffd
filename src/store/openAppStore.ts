import { configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import type { AppServices } from '../services/AppServices';
import { readDeviceValues } from '../services/storage/deviceValueStorage';
import { openRecordRepository } from '../services/storage/recordRepository';
import { createRecordsState } from './records/recordsReducer';
import { rootReducer } from './rootReducer';
import { unreadableKeysChanged } from './runtimeSlice';
import type { ThunkContext } from './storeTypes';

/** Loads the stored data into a new store. Rejects when storage cannot be read or is too new. */
export async function openAppStore(services: AppServices) {
  const allKeys = await services.storage.getAllKeys();
  const [repository, device] = await Promise.all([
    openRecordRepository(services.storage, allKeys),
    readDeviceValues(services.storage, allKeys),
  ]);
  const extraArgument: ThunkContext = {
    services,
    repository,
    enqueueRecordWrite: pLimit(1),
    enqueueDeviceWrite: pLimit(1),
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      records: createRecordsState(repository.listRecords(), repository.getPendingKeys().size),
      device: device.values,
    },
    // Both checks traverse every record on each dispatch.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(unreadableKeysChanged([...repository.unreadableKeys, ...device.unreadableKeys]));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openAppStore>>;
