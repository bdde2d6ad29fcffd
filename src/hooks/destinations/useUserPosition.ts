import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '../../domain/destinations';
import { useFeedback } from '../useFeedback';
import { useForegroundEffect } from '../useForegroundEffect';
import { useServices } from '../useServices';
import { useTranslation } from '../useTranslation';

const QUERY_KEY = ['userPosition'];
const STALE_TIME_MS = 60_000;

interface UserPosition {
  /** Undefined without permission and until the first fix. */
  position: Coordinates | undefined;
  /** Asks for permission. Explains a refusal or failure in a toast and resolves with undefined. */
  requestPosition: () => Promise<Coordinates | undefined>;
}

/** Never prompts by itself. All callers share one position, which is held in memory only. */
export function useUserPosition(): UserPosition {
  const { t } = useTranslation();
  const { location } = useServices();
  const { showToast } = useFeedback();
  const queryClient = useQueryClient();
  const { data: position, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getPosition(),
    select: (result) => (result.status === 'located' ? result.position : undefined),
    networkMode: 'always',
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
    retry: false,
  });
  useForegroundEffect(() => void refetch({ cancelRefetch: false }));

  async function requestPosition() {
    const result = await location.requestPosition();
    // The permission prompt triggers a foreground refetch, whose older result must not win.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, result);
    if (result.status === 'located') return result.position;
    showToast({ tone: 'error', message: t(`map.location.${result.status}`) });
    return undefined;
  }

  return { position, requestPosition };
}
