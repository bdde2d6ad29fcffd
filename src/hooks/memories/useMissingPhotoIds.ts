import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listMissingPhotoIds } from '../../store/memories/listMissingPhotoIds';
import { useAppDispatch } from '../storeHooks';
import { PHOTO_URI_QUERY_KEY } from '../usePhotoUri';

/** Returns the photos known to be absent from this device, and checks again on every focus. */
export function useMissingPhotoIds(): ReadonlySet<string> {
  const dispatch = useAppDispatch();
  const { data: photoIds } = useQuery({
    queryKey: PHOTO_URI_QUERY_KEY,
    queryFn: () => dispatch(listMissingPhotoIds()),
    initialData: [],
    networkMode: 'always',
    staleTime: 0,
    subscribed: useIsFocused(),
  });
  return useMemo(() => new Set(photoIds), [photoIds]);
}
