import { useNavigation } from '@react-navigation/native';

import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import type { RecordChange } from '../../domain/recordChanges';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectBonusResets, selectBonusUses } from '../../store/discounts/discountSelectors';
import { deleteBonus } from '../../store/discounts/discountThunks';
import { commitChanges } from '../../store/records/recordThunks';
import { selectDestination } from '../../store/selectors/destinationSelectors';
import { CategoryTile } from '../destinations/CategoryTile';
import { ListGroup, ListRow } from '../ui/ListRow';

export function BonusActions({ bonus, isEditable }: { bonus: PartnerBonus; isEditable: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const showUndoToast = useUndoToast();
  const { requestConfirmation, showToast } = useFeedback();
  const { sourceUrl, destinationId } = bonus;
  const destination = useAppSelector((state) =>
    destinationId ? selectDestination(state, destinationId) : undefined,
  );
  const useCount = useAppSelector((state) => selectBonusUses(state, bonus).length);
  const reset = useAppSelector((state) =>
    selectBonusResets(state, bonus.seasonId).find(({ bonusId }) => bonusId === bonus.id),
  );
  const resetBonus = useAsyncHandler(async (change: RecordChange) =>
    showUndoToast(t('discounts.restored'), await dispatch(commitChanges([change]))),
  );
  const confirmDeletion = useAsyncHandler(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('discounts.removeTitle', { title: bonus.title }),
      message: useCount > 0 ? t('discounts.removeUses', { count: useCount }) : undefined,
      confirmLabel: t('destinations.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteBonus(bonus));
    navigation.goBack();
    showToast({ message: t('discounts.removed') });
  });
  if (!destination && !sourceUrl && !isEditable) return null;
  return (
    <ListGroup>
      {destination && (
        <ListRow
          title={destination.name}
          leading={<CategoryTile category={destination.category} size={36} />}
          onPress={() =>
            navigation.navigate('DestinationDetail', { destinationId: destination.id })
          }
        />
      )}
      {sourceUrl !== undefined && (
        <ListRow
          icon="open-outline"
          title={t('discounts.checkTerms')}
          subtitle={t('discounts.checkTermsHint')}
          onPress={() => openUrl(sourceUrl)}
        />
      )}
      {isEditable && reset && (
        <ListRow
          icon="refresh"
          title={t('discounts.reset')}
          onPress={() => resetBonus(reset.change)}
        />
      )}
      {isEditable && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('discounts.remove')}
          onPress={confirmDeletion}
          testID="discount-remove"
        />
      )}
    </ListGroup>
  );
}
