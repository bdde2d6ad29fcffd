import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectSettings } from '../device/settings';
import { selectProUnlocked } from '../pro/proState';
import type { RootState } from '../storeTypes';

/** Applies only while `Settings.notifications` is on. */
export const { selectValue: selectDailyTipSetting, updateValue: updateDailyTipSetting } =
  defineDeviceValue('dailyTip', { isEnabled: true });

export function selectNotificationsEnabled(state: RootState): boolean {
  return selectProUnlocked(state) && selectSettings(state).notifications;
}
