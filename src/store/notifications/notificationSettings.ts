import { selectSettings } from '../device/settings';
import { selectProUnlocked } from '../pro/proState';
import { selectHasProfile } from '../selectors/profileSelectors';
import type { RootState } from '../storeTypes';

/** False without a profile, because the settings and Pro outlive the deletion of all data. */
export function selectNotificationsEnabled(state: RootState): boolean {
  return selectProUnlocked(state) && selectSettings(state).notifications && selectHasProfile(state);
}
