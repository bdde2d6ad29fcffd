import type { Settings } from '../../domain/settings';
import { selectProUnlocked } from '../pro/proState';
import type { RootState } from '../storeTypes';
import { defineDeviceValue } from './defineDeviceValue';

export const { selectValue: selectSettings, updateValue: updateSettings } =
  defineDeviceValue<Settings>('settings', {
    design: 1,
    mode: 'system',
    language: null,
    notifications: false,
    isDailyTipEnabled: true,
  });

/** Without Pro, design 1 applies; the chosen design returns with Pro. */
export function selectActiveDesign(state: RootState): number {
  return selectProUnlocked(state) ? selectSettings(state).design : 1;
}
