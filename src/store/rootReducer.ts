import { combineReducers } from '@reduxjs/toolkit';

import { deviceSlice } from './device/deviceSlice';
import { recordsReducer } from './records/recordsReducer';
import { runtimeSlice } from './runtimeSlice';

export const rootReducer = combineReducers({
  records: recordsReducer,
  device: deviceSlice.reducer,
  runtime: runtimeSlice.reducer,
});
