import { useAppSelector } from '../../hooks/storeHooks';
import { useProGate } from '../../hooks/useProGate';
import { selectProfiles, selectSelectableProfiles } from '../../store/selectors/profileSelectors';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

interface ProfileChipsProps {
  selectedIds: readonly string[];
  onToggle: (profileId: string) => void;
  role?: 'checkbox' | 'radio';
}

/** Selects profiles. A profile that the free tier excludes shows a lock and opens the Pro screen. */
export function ProfileChips({ selectedIds, onToggle, role = 'checkbox' }: ProfileChipsProps) {
  const profiles = useAppSelector(selectProfiles);
  const selectableProfiles = useAppSelector(selectSelectableProfiles);
  const { runWithPro } = useProGate();
  return (
    <Row wrap gap="xs">
      {profiles.map((profile) => {
        const isSelected = selectedIds.includes(profile.id);
        const isLocked = !isSelected && !selectableProfiles.includes(profile);
        const toggleProfile = () => onToggle(profile.id);
        return (
          <Chip
            key={profile.id}
            role={role}
            label={profile.name}
            icon={isSelected ? 'checkmark' : undefined}
            isSelected={isSelected}
            isLocked={isLocked}
            onPress={isLocked ? () => runWithPro(toggleProfile) : toggleProfile}
          />
        );
      })}
    </Row>
  );
}
