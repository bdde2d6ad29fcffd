import { useNavigation } from '@react-navigation/native';

import { selectProUnlocked } from '../store/pro/proState';
import { useAppSelector } from './storeHooks';

interface ProGate {
  isLocked: boolean;
  /** Runs `action` with Pro; otherwise opens the Pro screen. */
  runWithPro: (action?: () => void) => void;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const proUnlocked = useAppSelector(selectProUnlocked);
  return {
    isLocked: !proUnlocked,
    runWithPro: (action) => (proUnlocked ? action?.() : navigation.navigate('Pro')),
  };
}
