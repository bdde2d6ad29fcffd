import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_PUSH_RECORD_COUNT } from '../../domain/inputLimits';
import type { RecordRejection } from '../../domain/server/protocol';

export type SyncTaskName = 'records' | 'photos' | 'receipt';
export type SyncFailure =
  'unreachable' | 'timeout' | 'appOutdated' | 'deletionInProgress' | 'storageWrite' | 'serverError';
export type PhotoRejectionReason = 'invalidPhoto' | 'photoLimitReached';

interface TaskStatus {
  isRunning: boolean;
  failure: SyncFailure | null;
  /** Failed runs since the last success or progress. */
  failureCount: number;
  completedCount: number;
  /** Null while the server has further pages of unknown number. */
  totalCount: number | null;
}

interface ServerReport {
  recordRejections: RecordRejection['reason'][];
  photoRejections: Record<string, PhotoRejectionReason>;
  /** Referenced photos that neither the server nor this device has. */
  unavailablePhotoIds: string[];
}

interface SyncState extends ServerReport {
  tasks: Record<SyncTaskName, TaskStatus>;
  /** The most records that the next request pushes, and the most that it pulls. */
  pageSize: number;
}

const IDLE_TASK: TaskStatus = {
  isRunning: false,
  failure: null,
  failureCount: 0,
  completedCount: 0,
  totalCount: 0,
};

const initialState: SyncState = {
  tasks: { records: IDLE_TASK, photos: IDLE_TASK, receipt: IDLE_TASK },
  pageSize: MAX_PUSH_RECORD_COUNT,
  recordRejections: [],
  photoRejections: {},
  unavailablePhotoIds: [],
};

/** Status of the current session's sync. It is not persisted. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    taskStatusChanged(state, action: PayloadAction<Partial<TaskStatus> & { name: SyncTaskName }>) {
      const { name, ...status } = action.payload;
      Object.assign(state.tasks[name], status);
    },
    serverReportReceived(state, action: PayloadAction<Partial<ServerReport>>) {
      Object.assign(state, action.payload);
    },
    pageSizeChanged(state, action: PayloadAction<number>) {
      state.pageSize = action.payload;
    },
    syncStatusReset: () => initialState,
  },
});

export const { taskStatusChanged, serverReportReceived, pageSizeChanged, syncStatusReset } =
  syncSlice.actions;
