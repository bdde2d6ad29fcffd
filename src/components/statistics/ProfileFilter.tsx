import type { Profile } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip, HorizontalScroller } from '../ui/Chip';

interface ProfileFilterProps {
  profiles: readonly Profile[];
  /** Undefined selects the household. */
  profileId: string | undefined;
  onChange: (profileId: string | undefined) => void;
}

/** Every profile stays readable on the free tier. Renders nothing for a single profile. */
export function ProfileFilter({ profiles, profileId, onChange }: ProfileFilterProps) {
  const { t } = useTranslation();
  if (profiles.length < 2) return null;
  return (
    <HorizontalScroller>
      {[{ id: undefined, name: t('common.household') }, ...profiles].map(({ id, name }) => (
        <Chip
          key={id ?? ''}
          label={name}
          isSelected={id === profileId}
          onPress={() => onChange(id)}
        />
      ))}
    </HorizontalScroller>
  );
}
