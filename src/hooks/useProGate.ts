import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { selectProUnlocked } from '../store/pro/proState';
import { useAppSelector, useAppStore } from './storeHooks';

interface ProGate {
  isLocked: boolean;
  /**
   * Runs `action` with Pro. Otherwise opens the Pro screen, and runs `action` if Pro is unlocked
   * when the calling screen regains focus.
   */
  runWithPro: (action?: () => void) => void;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const store = useAppStore();
  const proUnlocked = useAppSelector(selectProUnlocked);
  const removeListenerRef = useRef<() => void>(undefined);

  function openProScreen(pendingAction?: () => void): void {
    removeListenerRef.current?.();
    removeListenerRef.current = navigation.addListener('focus', () => {
      removeListenerRef.current?.();
      if (selectProUnlocked(store.getState())) pendingAction?.();
    });
    navigation.navigate('Pro');
  }

  return {
    isLocked: !proUnlocked,
    runWithPro: (action) => (proUnlocked ? action?.() : openProScreen(action)),
  };
}
