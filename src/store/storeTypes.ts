import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '../services/AppServices';
import type { RecordRepository } from '../services/storage/recordRepository';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export interface ThunkContext {
  services: AppServices;
  repository: RecordRepository;
  /** Serialises read-modify-write cycles on records. Not re-entrant. */
  enqueueRecordWrite: TaskQueue;
  /** Serialises read-modify-write cycles on device values. Not re-entrant. */
  enqueueDeviceWrite: TaskQueue;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
