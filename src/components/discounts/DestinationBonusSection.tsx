import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectPartnerBonuses } from '../../store/discounts/discountSelectors';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';
import { ListGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { BonusRow } from './BonusRow';

interface DestinationBonusSectionProps {
  destinationId: string;
  onSelect: (bonusId: string) => void;
}

export function DestinationBonusSection({ destinationId, onSelect }: DestinationBonusSectionProps) {
  const { t } = useTranslation();
  const seasonBonuses = useAppSelector((state) =>
    selectPartnerBonuses(state, selectCurrentSeason(state)?.id),
  );
  const bonuses = seasonBonuses.filter((bonus) => bonus.destinationId === destinationId);
  if (bonuses.length === 0) return null;
  return (
    <Section title={t('discounts.atDestination')}>
      <ListGroup>
        {bonuses.map((bonus) => (
          <BonusRow key={bonus.id} bonus={bonus} onSelect={onSelect} />
        ))}
      </ListGroup>
    </Section>
  );
}
