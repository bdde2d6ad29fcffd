import type { Season } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function SeasonRow({ season, onPress }: { season: Season; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { savedAmountCents, visitCount } = useAppSelector((state) =>
    selectLedger(state, season.id),
  );
  return (
    <ListRow
      icon={season.status === 'closed' ? 'archive-outline' : 'calendar-outline'}
      title={t('common.season', { label: season.label })}
      subtitle={`${t('common.visitCount', { count: visitCount })} · ${formatAmount(savedAmountCents)}`}
      onPress={onPress}
      testID="season-row"
    />
  );
}

interface SeasonListSectionProps {
  title: string;
  /** In chronological order. */
  seasons: readonly Season[];
  onSelect: (seasonId: string) => void;
  testID?: string;
}

/** Lists `seasons` newest first; renders nothing when there are none. */
export function SeasonListSection({ seasons, onSelect, ...sectionProps }: SeasonListSectionProps) {
  if (seasons.length === 0) return null;
  return (
    <Section {...sectionProps}>
      <ListGroup>
        {[...seasons].reverse().map((season) => (
          <SeasonRow key={season.id} season={season} onPress={() => onSelect(season.id)} />
        ))}
      </ListGroup>
    </Section>
  );
}
