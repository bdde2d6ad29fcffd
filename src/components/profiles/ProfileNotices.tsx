import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsFreeProfileChosen } from '../../store/profiles/profileNotices';
import { FreeProfileBanner } from './FreeProfileBanner';
import { MergeOfferBanner } from './MergeOfferBanner';

/** Pending decisions about profiles, for Home. */
export function ProfileNotices() {
  const isFreeProfileChosen = useAppSelector(selectIsFreeProfileChosen);
  return (
    <>
      <MergeOfferBanner />
      {!isFreeProfileChosen && <FreeProfileBanner />}
    </>
  );
}
