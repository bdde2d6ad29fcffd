import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasons } from '../../store/selectors/seasonSelectors';
import { Chip, HorizontalScroller } from '../ui/Chip';

interface SeasonChipsProps {
  seasonId: string | undefined;
  onChange: (seasonId: string) => void;
}

/** Selects a season, newest first; renders nothing for a single season. */
export function SeasonChips({ seasonId, onChange }: SeasonChipsProps) {
  const { t } = useTranslation();
  const seasons = useAppSelector(selectSeasons);
  if (seasons.length < 2) return null;
  return (
    <HorizontalScroller>
      {[...seasons].reverse().map(({ id, label, status }) => (
        <Chip
          key={id}
          label={label}
          aria-label={t('common.season', { label })}
          icon={status === 'closed' ? 'archive-outline' : undefined}
          isSelected={id === seasonId}
          onPress={() => onChange(id)}
          testID="season-chip"
        />
      ))}
    </HorizontalScroller>
  );
}
