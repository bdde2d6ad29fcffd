import { useConnectivityMonitor } from '../../hooks/useConnectivity';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { useTodayRefresh } from '../../hooks/useTodayRefresh';
import { SyncTasks } from '../account/SyncTasks';
import { TripTasks } from '../trips/TripTasks';
import { VisitDraftRecovery } from '../visits/VisitDraftRecovery';

function DeferredTasks() {
  useConnectivityMonitor();
  return (
    <>
      <SyncTasks />
      <TripTasks />
      <VisitDraftRecovery />
    </>
  );
}

/** Work that runs for as long as the app does. Nothing here delays the first frame. */
export function BackgroundTasks() {
  useTodayRefresh();
  return useIsFirstFramePainted() ? <DeferredTasks /> : null;
}
