import { listSharedVisits, type ProfilePair } from '../../domain/household/profileMerge';
import {
  createDeletionCascade,
  listAffectedClosedSeasons,
  type ProfileReferences,
} from '../../domain/household/profileReferences';
import type { RecordKind } from '../../domain/enums';
import type { Profile } from '../../domain/records';
import { selectProfileReferences } from '../../store/profiles/profileReferenceSelectors';
import { deleteProfile, mergeProfiles } from '../../store/profiles/profileThunks';
import { selectProfileAliases } from '../../store/selectors/profileSelectors';
import { selectSeasons } from '../../store/selectors/seasonSelectors';
import { useAppDispatch, useAppStore } from '../storeHooks';
import { useFeedback } from '../useFeedback';
import { useTranslation } from '../useTranslation';

function joinParagraphs(paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Each operation states its effects in a confirmation, and resolves with whether it was applied. */
export function useProfileOperations() {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { requestConfirmation, showToast } = useFeedback();

  function describeClosedSeasons(referenceSets: ProfileReferences[]): string | false {
    const labels = listAffectedClosedSeasons(selectSeasons(store.getState()), referenceSets).map(
      ({ label }) => label,
    );
    return (
      labels.length > 0 &&
      t('profiles.closedSeasons', { count: labels.length, labels: labels.join(', ') })
    );
  }

  async function requestDeletion({ id, name }: Profile): Promise<boolean> {
    const references = selectProfileReferences(store.getState(), id);
    const cascade = createDeletionCascade(references, selectProfileAliases(store.getState()), id);
    const countDeletions = (kind: RecordKind) =>
      cascade.filter(({ record }) => record.kind === kind && 'isDeleted' in record).length;
    const deletedItems = (['visit', 'seasonPass', 'bonusUse', 'trip'] as const)
      .filter((kind) => countDeletions(kind) > 0)
      .map((kind) => t(`profiles.delete.count.${kind}`, { count: countDeletions(kind) }));
    const sharedVisitCount = references.visits.length - countDeletions('visit');

    const isConfirmed = await requestConfirmation({
      title: t('profiles.delete.title', { name }),
      message: joinParagraphs([
        deletedItems.length > 0 && t('profiles.delete.items', { items: deletedItems.join(', ') }),
        sharedVisitCount > 0 &&
          t('profiles.delete.sharedVisits', { name, count: sharedVisitCount }),
        describeClosedSeasons([references]),
        t('profiles.irreversible'),
      ]),
      confirmLabel: t('profiles.delete.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await dispatch(deleteProfile(id));
    showToast({ message: t('profiles.delete.done') });
    return true;
  }

  async function requestMerge({ primary, secondary }: ProfilePair): Promise<boolean> {
    const state = store.getState();
    const references = selectProfileReferences(state, primary.id);
    const sharedVisitCount = listSharedVisits(
      references,
      selectProfileAliases(state),
      secondary.id,
    ).length;
    const names = { name: primary.name, otherName: secondary.name };

    const isConfirmed = await requestConfirmation({
      title: t('profiles.merge.title', names),
      message: joinParagraphs([
        t('profiles.merge.message', {
          ...names,
          visits: t('common.visitCount', { count: references.visits.length }),
        }),
        sharedVisitCount > 0 && t('profiles.merge.sharedVisits', { count: sharedVisitCount }),
        describeClosedSeasons([references, selectProfileReferences(state, secondary.id)]),
        t('profiles.irreversible'),
      ]),
      confirmLabel: t('profiles.merge.confirm'),
    });
    if (!isConfirmed) return false;
    await dispatch(mergeProfiles(primary.id, secondary.id));
    showToast({ message: t('profiles.merge.done') });
    return true;
  }

  return { requestDeletion, requestMerge };
}
