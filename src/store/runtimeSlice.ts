import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { formatIsoDate, type IsoDate } from '../domain/isoDate';

interface RuntimeState {
  today: IsoDate;
  /** Storage keys that could not be parsed at start-up. */
  unreadableKeys: string[];
}

/** State that lasts for one run of the app. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState: (): RuntimeState => ({ today: formatIsoDate(Date.now()), unreadableKeys: [] }),
  reducers: {
    todayChanged(state, action: PayloadAction<IsoDate>) {
      state.today = action.payload;
    },
    unreadableKeysChanged(state, action: PayloadAction<string[]>) {
      state.unreadableKeys = action.payload;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectUnreadableKeys: (state) => state.unreadableKeys,
  },
});

export const { todayChanged, unreadableKeysChanged } = runtimeSlice.actions;
export const { selectToday, selectUnreadableKeys } = runtimeSlice.selectors;
