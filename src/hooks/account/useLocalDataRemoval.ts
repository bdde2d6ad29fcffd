import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { selectUnsyncedCount } from '../../store/account/accountState';
import { deleteLocalData } from '../../store/account/sessionThunks';
import { useAppStore } from '../storeHooks';
import { useTranslation } from '../useTranslation';

export function useLocalDataRemoval() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function getUnsyncedWarning(): string | undefined {
    const count = selectUnsyncedCount(store.getState());
    return count > 0 ? t('account.unsyncedWarning', { count }) : undefined;
  }

  /** Ends on the welcome screen. */
  async function removeLocalData(): Promise<void> {
    await store.dispatch(deleteLocalData());
    queryClient.removeQueries();
    navigation.dispatch(StackActions.popTo('Main'));
  }

  return { getUnsyncedWarning, removeLocalData };
}
