import { useCallback } from 'react';

import type { Destination } from '../domain/destinations';
import { selectDestinationsById } from '../store/selectors/destinationSelectors';
import { useAppSelector } from './storeHooks';
import { useTranslation } from './useTranslation';

/** The lookup returns a placeholder for a destination that another device deleted. */
export function useDestinationLookup(): (destinationId: string) => Destination {
  const { t } = useTranslation();
  const destinationsById = useAppSelector(selectDestinationsById);
  return useCallback(
    (id) =>
      destinationsById.get(id) ?? {
        id,
        name: t('common.unknownDestination'),
        category: 'other',
        custom: true,
        isHidden: true,
      },
    [destinationsById, t],
  );
}
