import { useEffect, useState } from 'react';

import { AccountActions } from '../../components/account/AccountActions';
import { SyncStatusCard } from '../../components/account/SyncStatusCard';
import { HelpButton } from '../../components/help/HelpButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectAccountState } from '../../store/account/accountState';
import { selectHasProfile } from '../../store/selectors/profileSelectors';
import { createSyncSession } from '../../store/sync/syncSession';
import { SignInView } from './SignInView';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { connectFirebase } = useServices();
  const { user, lastSyncAt } = useAppSelector(selectAccountState);
  const hasProfile = useAppSelector(selectHasProfile);
  const [isOnboardingSignIn, setIsOnboardingSignIn] = useState(false);

  // Only the first sync tells whether Home or the rest of onboarding follows.
  const shouldClose = isOnboardingSignIn && lastSyncAt !== null;
  useEffect(() => {
    if (shouldClose) navigation.popTo('Main');
  }, [navigation, shouldClose]);

  if (!connectFirebase)
    return (
      <Screen title={t('account.title')}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('account.unavailableTitle')}
          message={t('account.unavailableMessage')}
        />
      </Screen>
    );
  if (!user)
    return (
      <SignInView
        connectFirebase={connectFirebase}
        onSignedIn={() => setIsOnboardingSignIn(!hasProfile)}
      />
    );
  return (
    <Screen title={t('account.title')} actions={<HelpButton topic="sync" />}>
      <SyncStatusCard />
      <AccountActions email={user.email} session={createSyncSession(connectFirebase, user)} />
    </Screen>
  );
}
