import type { BonusInput, BonusUseInput } from '../../domain/discounts/bonusForms';
import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import { createDeleteChange, createSaveChange } from '../../domain/recordChanges';
import { createRandomId, getSeasonScopedId } from '../../domain/recordIds';
import { commitChanges } from '../records/recordThunks';
import type { AppThunk } from '../storeTypes';
import { selectBonusUses } from './discountSelectors';

/** Creates a bonus of the user's own when `bonusId` is omitted. Resolves with the bonus's id. */
export function saveBonus(
  seasonId: string,
  input: BonusInput,
  bonusId?: string,
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const id = bonusId ?? getSeasonScopedId(seasonId, createRandomId());
    await dispatch(
      commitChanges([createSaveChange({ kind: 'partnerBonus', id, seasonId, ...input })]),
    );
    return id;
  };
}

/** Deletes the bonus and its uses in its season. */
export function deleteBonus(bonus: Pick<PartnerBonus, 'id' | 'seasonId'>) {
  return commitChanges((state) => [
    createDeleteChange({ kind: 'partnerBonus', id: bonus.id }),
    ...selectBonusUses(state, bonus).map((use) => createDeleteChange(use)),
  ]);
}

/** Records one use per profile. A use beyond the limit is saved and marked, never refused. */
export function recordBonusUses(bonusId: string, { profileIds, ...fields }: BonusUseInput) {
  const createdAt = Date.now();
  return commitChanges(
    profileIds.map((profileId) =>
      createSaveChange({
        kind: 'bonusUse',
        id: createRandomId(),
        bonusId,
        profileId,
        createdAt,
        ...fields,
      }),
    ),
  );
}
