import { createSelector } from '@reduxjs/toolkit';

import { countDaysBetween, type IsoDate } from '../../domain/isoDate';
import { selectIsSignedIn } from '../account/accountState';
import { defineDeviceValue } from '../device/defineDeviceValue';
import { selectToday } from '../runtimeSlice';
import type { RootState } from '../storeTypes';

const HINT_MIN_VISIT_COUNT = 20;
const RECENT_BACKUP_DAY_COUNT = 60;

export const { selectValue: selectBackupStatus, updateValue: updateBackupStatus } =
  defineDeviceValue<{ lastBackupDate: IsoDate | null; isHintDismissed: boolean }>('backup', {
    lastBackupDate: null,
    isHintDismissed: false,
  });

const selectIsHintAllowed = createSelector(
  [selectBackupStatus, selectIsSignedIn, selectToday],
  ({ lastBackupDate, isHintDismissed }, isSignedIn, today) =>
    !isHintDismissed &&
    !isSignedIn &&
    (lastBackupDate === null || countDaysBetween(lastBackupDate, today) > RECENT_BACKUP_DAY_COUNT),
);

export function selectIsBackupHintDue(state: RootState): boolean {
  let visitCount = 0;
  return (
    selectIsHintAllowed(state) &&
    Object.values(state.records.visitsByDate).some(
      (visits) => (visitCount += visits.length) >= HINT_MIN_VISIT_COUNT,
    )
  );
}
