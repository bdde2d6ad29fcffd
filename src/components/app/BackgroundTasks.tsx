import { useEffect } from 'react';

import { liveRecordSchema } from '../../domain/recordSchemas';
import { useConnectivityMonitor } from '../../hooks/useConnectivity';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { useTodayRefresh } from '../../hooks/useTodayRefresh';
import { SyncTasks } from '../account/SyncTasks';
import { TripTasks } from '../trips/TripTasks';
import { VisitDraftRecovery } from '../visits/VisitDraftRecovery';

const VALIDATION_PRELOAD_DELAY_MS = 100;

/** Evaluates zod and compiles the visit schema, so that the first save does not have to. */
function preloadValidation(): void {
  liveRecordSchema.safeParse({ kind: 'visit', attendees: [{}] });
}

function DeferredTasks() {
  useEffect(() => {
    const timer = setTimeout(preloadValidation, VALIDATION_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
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
