import { CATEGORY_ICONS } from '../../config/categoryIcons';
import type { FilterSelection } from '../../hooks/destinations/useDestinationFilter';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../ui/Chip';

const FILTER_ICONS = { ...CATEGORY_ICONS, all: undefined, hidden: 'eye-off' } as const;

/** Children for a `HorizontalScroller`. */
export function FilterChips({ filter, filters, setFilter }: FilterSelection) {
  const { t } = useTranslation();
  function getLabel(value: typeof filter): string {
    if (value === 'all') return t('common.all');
    return value === 'hidden' ? t('destinations.hidden') : t(`common.category.${value}`);
  }
  return filters.map((value) => (
    <Chip
      key={value}
      label={getLabel(value)}
      icon={FILTER_ICONS[value]}
      isSelected={value === filter}
      onPress={() => setFilter(value)}
      testID={`destination-filter-${value}`}
    />
  ));
}
