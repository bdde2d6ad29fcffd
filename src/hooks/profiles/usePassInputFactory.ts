import type { TicketType } from '../../domain/enums';
import type { PassInput } from '../../domain/household/householdFormSchemas';
import type { PassTerms } from '../../domain/household/passChanges';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { useAppSelector } from '../storeHooks';
import { useFormatters } from '../useFormatters';

/** Returns a function that builds the form input of `pass`, or from `fallback` when there is no pass. */
export function usePassInputFactory() {
  const { formatAmountInput } = useFormatters();
  return (
    targetId: string,
    pass: PassTerms | undefined,
    fallback: { hasPass: boolean; ticketType: TicketType },
  ): PassInput =>
    pass
      ? {
          targetId,
          hasPass: true,
          ticketType: pass.ticketType,
          priceText: formatAmountInput(pass.priceCents),
        }
      : { targetId, ...fallback, priceText: '' };
}

/** One input per profile, prefilled from `seasonId`. Without `seasonId`, every profile starts with a pass. */
export function useSeasonPassInputs(seasonId: string | undefined): PassInput[] {
  const createPassInput = usePassInputFactory();
  const profiles = useAppSelector(selectProfiles);
  const passes = useAppSelector((state) => selectSeasonPasses(state, seasonId));
  return profiles.map(({ id, ticketType }) =>
    createPassInput(
      id,
      passes.find(({ profileId }) => profileId === id),
      { hasPass: seasonId === undefined, ticketType },
    ),
  );
}
