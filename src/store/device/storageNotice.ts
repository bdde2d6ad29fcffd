import { defineDeviceValue } from './defineDeviceValue';

export const { selectValue: selectStorageNotice, updateValue: updateStorageNotice } =
  defineDeviceValue<{ dismissedKeys: string[] }>('storageNotice', { dismissedKeys: [] });
