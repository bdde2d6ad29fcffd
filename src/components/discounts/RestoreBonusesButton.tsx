import { sizes } from '../../config/tokens';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectBonusResets } from '../../store/discounts/discountSelectors';
import { commitChanges } from '../../store/records/recordThunks';
import { Button } from '../ui/Button';

/** Restores the catalog bonuses that the user removed; renders nothing when there are none. */
export function RestoreBonusesButton({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const resets = useAppSelector((state) => selectBonusResets(state, seasonId));
  const changes = resets.filter(({ isRemoved }) => isRemoved).map(({ change }) => change);
  const restoreBonuses = useAsyncHandler(async () =>
    showUndoToast(t('discounts.restored'), await dispatch(commitChanges(changes))),
  );
  if (changes.length === 0) return null;
  return (
    <Button
      variant="outline"
      isCompact
      icon="refresh"
      label={t('discounts.restoreRemoved', { count: changes.length })}
      onPress={restoreBonuses}
      style={{ margin: sizes.screenMargin }}
    />
  );
}
