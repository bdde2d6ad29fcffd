import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { BillingError, type BillingErrorCode } from '../../services/billing/BillingService';
import { purchasePro, restorePro } from '../../store/pro/proThunks';
import { useAppDispatch } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

type BillingRequest = 'purchase' | 'restore';
export type BillingNotice = `${BillingRequest}.${BillingErrorCode}` | 'restore.notFound';

/** Loads the store's price and runs one billing request at a time. */
export function useProPurchase(onUnlock: () => void) {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [lastRequest, setLastRequest] = useState<BillingRequest>();
  const [requestNotice, setRequestNotice] = useState<BillingNotice>();
  const productQuery = useQuery({
    queryKey: ['proProduct'],
    queryFn: () => billing.getProduct(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  const [sendRequest, isRunning] = useAsyncAction(async (request: BillingRequest) => {
    setLastRequest(request);
    setRequestNotice(undefined);
    try {
      if (request === 'purchase') await dispatch(purchasePro());
      else if (!(await dispatch(restorePro()))) return setRequestNotice('restore.notFound');
      onUnlock();
    } catch (error) {
      if (!(error instanceof BillingError)) throw error;
      setRequestNotice(`${request}.${error.code}`);
    }
  });

  return {
    price: productQuery.data?.price ?? null,
    isPriceLoading: productQuery.isFetching,
    reloadPrice: () => {
      setRequestNotice(undefined);
      void productQuery.refetch();
    },
    sendRequest,
    runningRequest: isRunning ? lastRequest : undefined,
    requestNotice,
  };
}
