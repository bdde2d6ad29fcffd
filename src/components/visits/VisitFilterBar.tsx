import { memo } from 'react';

import { CATEGORY_ICONS } from '../../config/categoryIcons';
import { CATEGORIES } from '../../domain/enums';
import type { VisitFilter } from '../../domain/visits/visitList';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Chip, HorizontalScroller } from '../ui/Chip';

interface VisitFilterBarProps {
  filter: VisitFilter;
  onChange: (filter: VisitFilter) => void;
}

export const VisitFilterBar = memo(function VisitFilterBar({
  filter,
  onChange,
}: VisitFilterBarProps) {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);

  function toggleFilter<Key extends keyof VisitFilter>(key: Key, value: VisitFilter[Key]): void {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  return (
    <HorizontalScroller>
      {(profiles.length > 1 || filter.profileId !== undefined) &&
        profiles.map((profile) => (
          <Chip
            key={profile.id}
            role="checkbox"
            leading={<ProfileAvatar profile={profile} size={20} />}
            label={profile.name}
            isSelected={filter.profileId === profile.id}
            onPress={() => toggleFilter('profileId', profile.id)}
          />
        ))}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          role="checkbox"
          icon={CATEGORY_ICONS[category]}
          label={t(`common.category.${category}`)}
          isSelected={filter.category === category}
          onPress={() => toggleFilter('category', category)}
        />
      ))}
    </HorizontalScroller>
  );
});
