import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

/** Invalidate this key, or this key plus a `photoId`, after adding or removing photo files. */
export const PHOTO_URI_QUERY_KEY = ['photoUri'] as const;

/** Returns undefined while loading, and null when the photo is not on this device. */
export function usePhotoUri(photoId: string): string | null | undefined {
  const { photoStorage } = useServices();
  const { data, isError } = useQuery({
    queryKey: [...PHOTO_URI_QUERY_KEY, photoId],
    queryFn: () => photoStorage.getPhotoUri(photoId),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return isError ? null : data;
}
