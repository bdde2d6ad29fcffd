import { useCallback, useEffect } from 'react';

import { formatIsoDate } from '../domain/isoDate';
import { todayChanged } from '../store/runtimeSlice';
import { useAppDispatch } from './storeHooks';
import { useForegroundEffect } from './useForegroundEffect';

const MINUTE_MS = 60_000;

/** Refreshes today's date on foreground and at each full minute, which covers midnight and zone changes. */
export function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  const refreshToday = useCallback(
    () => void dispatch(todayChanged(formatIsoDate(Date.now()))),
    [dispatch],
  );

  useForegroundEffect(refreshToday);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh() {
      timer = setTimeout(
        () => {
          refreshToday();
          scheduleRefresh();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [refreshToday]);
}
