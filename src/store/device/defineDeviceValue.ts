import { createSelector } from '@reduxjs/toolkit';

import { removeDeviceValues, writeDeviceValue } from '../../services/storage/deviceValueStorage';
import type { AppThunk, RootState } from '../storeTypes';
import { deviceValuesCleared, deviceValueWritten } from './deviceSlice';

interface DeviceValue<Value> {
  selectValue: (state: RootState) => Value;
  /** Merges the fields into the value. The state changes only after the write succeeded. */
  updateValue: (update: Partial<Value> | ((current: Value) => Partial<Value>)) => AppThunk;
}

/** Declares a JSON object that persists on this device under `name` and is never synced or exported. */
export function defineDeviceValue<Value extends object>(
  name: string,
  defaultValue: Value,
): DeviceValue<Value> {
  const selectValue = createSelector(
    [(state: RootState) => state.device[name]],
    (storedValue): Value => ({ ...defaultValue, ...storedValue }),
  );
  return {
    selectValue,
    updateValue:
      (update) =>
      (dispatch, getState, { services, enqueueDeviceWrite }) =>
        enqueueDeviceWrite(async () => {
          const current = selectValue(getState());
          const value = {
            ...current,
            ...(typeof update === 'function' ? update(current) : update),
          };
          await writeDeviceValue(services.storage, name, value);
          dispatch(deviceValueWritten({ name, value }));
        }),
  };
}

/** Resets every device value to its default, except those in `retainedNames`. */
export function clearDeviceValues(retainedNames: readonly string[]): AppThunk {
  return (dispatch, _getState, { services, enqueueDeviceWrite }) =>
    enqueueDeviceWrite(async () => {
      await removeDeviceValues(services.storage, retainedNames);
      dispatch(deviceValuesCleared({ retainedNames }));
    });
}
