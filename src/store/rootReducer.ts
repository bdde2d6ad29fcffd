import { combineReducers } from '@reduxjs/toolkit';

import { deviceSlice } from './device/deviceSlice';
import { recordsReducer } from './records/recordsReducer';
import { runtimeSlice } from './runtimeSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  device: deviceSlice.reducer,
  runtime: runtimeSlice.reducer,
  sync: syncSlice.reducer,
});
