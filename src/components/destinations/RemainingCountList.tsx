import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface RemainingCountListProps {
  limit: number;
  countRemaining: (profileId: string) => number;
}

/** Shows what each profile has left of a per-season limit. */
export function RemainingCountList({ limit, countRemaining }: RemainingCountListProps) {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  return (
    <Card>
      {profiles.map((profile) => {
        const remainingCount = countRemaining(profile.id);
        return (
          <Row key={profile.id} accessible testID="remaining-count">
            <ProfileAvatar profile={profile} size={28} />
            <Column fill>
              <Text variant="bodyStrong">{profile.name}</Text>
            </Column>
            <Text variant="captionStrong" color={remainingCount > 0 ? 'primaryText' : 'warning'}>
              {remainingCount > 0
                ? t('destinations.remaining', { remainingCount, limit })
                : t('destinations.usedUp')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
