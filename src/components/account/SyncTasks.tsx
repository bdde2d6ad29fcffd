import { useEffect, useMemo } from 'react';

import { useSyncScheduler } from '../../hooks/account/useSyncScheduler';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useServices } from '../../hooks/useServices';
import { subscribeToUid } from '../../services/firebase/authentication';
import type { ConnectFirebase } from '../../services/firebase/FirebaseConnection';
import { selectUser, type SessionUser } from '../../store/account/accountState';
import { endSession, finishPendingCleanup } from '../../store/account/sessionThunks';
import { selectToday } from '../../store/runtimeSlice';
import { removeExpiredPhotos } from '../../store/sync/removeExpiredPhotos';
import { createSyncSession, isSessionActive } from '../../store/sync/syncSession';

/** Keeps the directory listing away from start-up. */
const PHOTO_CLEANUP_DELAY_MS = 10_000;

interface SessionTasksProps {
  connectFirebase: ConnectFirebase;
  user: SessionUser;
}

function SessionTasks({ connectFirebase, user }: SessionTasksProps) {
  const store = useAppStore();
  const handleError = useErrorHandler();
  const session = useMemo(() => createSyncSession(connectFirebase, user), [connectFirebase, user]);
  useSyncScheduler(session);

  useEffect(
    () =>
      subscribeToUid(connectFirebase(), (uid) => {
        if (uid !== user.uid && isSessionActive(store.getState(), session))
          store.dispatch(endSession('tokenRevoked')).catch(handleError);
      }),
    [connectFirebase, handleError, session, store, user.uid],
  );
  return null;
}

/** Loads Firebase only while a user is signed in. */
export function SyncTasks() {
  const dispatch = useAppDispatch();
  const { connectFirebase, crashReporter } = useServices();
  const user = useAppSelector(selectUser);
  const today = useAppSelector(selectToday);

  useEffect(() => {
    dispatch(finishPendingCleanup()).catch((error) => crashReporter.reportError(error));
  }, [crashReporter, dispatch]);

  useEffect(() => {
    const timer = setTimeout(() => {
      dispatch(removeExpiredPhotos()).catch((error) => crashReporter.reportError(error));
    }, PHOTO_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [crashReporter, dispatch, today]);

  return user && connectFirebase ? (
    <SessionTasks key={user.sessionId} connectFirebase={connectFirebase} user={user} />
  ) : null;
}
