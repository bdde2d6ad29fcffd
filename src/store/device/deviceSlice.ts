import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceValues } from '../../services/storage/deviceValueStorage';

const initialState: DeviceValues = {};

/** Mirrors the stored device-local values. Access them through `defineDeviceValue`. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceValueWritten(state, action: PayloadAction<{ name: string; value: object }>) {
      state[action.payload.name] = action.payload.value;
    },
    deviceValuesCleared(state, action: PayloadAction<{ retainedNames: readonly string[] }>) {
      for (const name of Object.keys(state))
        if (!action.payload.retainedNames.includes(name)) delete state[name];
    },
  },
});

export const { deviceValueWritten, deviceValuesCleared } = deviceSlice.actions;
