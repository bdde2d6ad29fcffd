import { useTranslation } from 'react-i18next';

import { useProPurchase, type BillingNotice } from '../../hooks/pro/useProPurchase';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface ProPurchaseActionsProps {
  proUnlocked: boolean;
  onUnlock: () => void;
}

export function ProPurchaseActions({ proUnlocked, onUnlock }: ProPurchaseActionsProps) {
  const { t } = useTranslation();
  const { price, isPriceLoading, reloadPrice, sendRequest, runningRequest, requestNotice } =
    useProPurchase(onUnlock);
  const isStoreUnavailable = !proUnlocked && price === null && !isPriceLoading;
  const notice: BillingNotice | undefined =
    requestNotice ?? (isStoreUnavailable ? 'purchase.storeUnavailable' : undefined);
  return (
    <>
      {notice && (
        <Banner
          tone={notice.endsWith('.failed') ? 'danger' : 'warning'}
          message={t(`pro.notice.${notice}`)}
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
