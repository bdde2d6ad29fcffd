import { useNavigation } from '@react-navigation/native';

import { useProPurchase, type BillingNotice } from '../../hooks/pro/useProPurchase';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsSignedIn } from '../../store/account/accountState';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface ProPurchaseActionsProps {
  proUnlocked: boolean;
  onUnlock: () => void;
}

export function ProPurchaseActions({ proUnlocked, onUnlock }: ProPurchaseActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { price, isPriceLoading, reloadPrice, sendRequest, runningRequest, requestNotice } =
    useProPurchase(onUnlock);
  const isStoreUnavailable = !proUnlocked && price === null && !isPriceLoading;
  const notice: BillingNotice | undefined =
    requestNotice ?? (isStoreUnavailable ? 'purchase.storeUnavailable' : undefined);
  const signInAction = {
    label: t('onboarding.signIn'),
    onPress: () => navigation.navigate('Account'),
  };
  return (
    <>
      {notice && (
        <Banner
          tone={notice.endsWith('.failed') ? 'danger' : 'warning'}
          message={t(`pro.notice.${notice}`)}
          actions={notice === 'restore.storeUnavailable' && !isSignedIn ? [signInAction] : []}
          testID="pro-notice"
        />
      )}
      {!proUnlocked &&
        (price === null ? (
          <Button
            variant="secondary"
            label={t(isPriceLoading ? 'pro.loadingPrice' : 'common.retry')}
            isLoading={isPriceLoading}
            onPress={reloadPrice}
          />
        ) : (
          <Button
            label={t('pro.buy', { price })}
            isLoading={runningRequest === 'purchase'}
            onPress={() => sendRequest('purchase')}
            testID="pro-buy"
          />
        ))}
      <Button
        variant="plain"
        isCompact
        label={t('pro.restore')}
        isLoading={runningRequest === 'restore'}
        onPress={() => sendRequest('restore')}
        testID="pro-restore"
      />
    </>
  );
}
