import { BonusForm } from '../../components/discounts/BonusForm';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { useAppSelector } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectPartnerBonus } from '../../store/discounts/discountSelectors';
import { selectCurrentSeason, selectSeasonById } from '../../store/selectors/seasonSelectors';

export function DiscountCreateScreen({ route, navigation }: RootScreenProps<'DiscountCreate'>) {
  const season = useAppSelector(
    (state) => selectSeasonById(state, route.params?.seasonId) ?? selectCurrentSeason(state),
  );
  if (!season) return <MissingRecordScreen kind="partnerBonus" />;
  return (
    <BonusForm
      season={season}
      onSaved={(bonusId) => navigation.replace('DiscountDetail', { bonusId })}
    />
  );
}

export function DiscountEditScreen({ route, navigation }: RootScreenProps<'DiscountEdit'>) {
  const bonus = useAppSelector((state) => selectPartnerBonus(state, route.params.bonusId));
  const season = useAppSelector((state) => selectSeasonById(state, bonus?.seasonId));
  if (!bonus || !season) return <MissingRecordScreen kind="partnerBonus" />;
  return (
    <BonusForm key={bonus.id} season={season} bonus={bonus} onSaved={() => navigation.goBack()} />
  );
}
