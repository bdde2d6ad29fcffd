import { memo } from 'react';

import type { Ledger } from '../../domain/ledger';
import type { Profile } from '../../domain/records';
import { calculateSavings } from '../../domain/savings';
import { useDeferredLedger } from '../../hooks/statistics/useDeferredLedger';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface ProfileProgressRowProps {
  profile: Profile;
  seasonId: string;
  ledger: Ledger;
}

const ProfileProgressRow = memo(function ProfileProgressRow({
  profile,
  seasonId,
  ledger,
}: ProfileProgressRowProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const getBreakEvenText = useBreakEvenText();
  const seasonPasses = useAppSelector((state) => selectSeasonPasses(state, seasonId));
  const savings = calculateSavings(ledger, seasonPasses, profile.id);
  const saved = formatAmount(savings.savedAmountCents);
  return (
    <Row testID="home-profile-row">
      <ProfileAvatar profile={profile} size={40} />
      <Column fill gap="xxs">
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="bodyStrong">{profile.name}</Text>
          <Text variant="captionStrong">
            {savings.hasPass
              ? t('home.savedOfPrice', { saved, price: formatAmount(savings.passPriceCents) })
              : saved}
          </Text>
        </Row>
        {savings.hasPass && (
          <ProgressBar
            ratio={savings.progressRatio}
            label={t('home.profileProgress', { name: profile.name })}
            height={6}
            fillColor={profile.color}
          />
        )}
        <Text variant="footnote" color={savings.breakEvenDate ? 'success' : 'textMuted'}>
          {getBreakEvenText(savings)}
        </Text>
      </Column>
    </Row>
  );
});

/** One progress row per profile; renders nothing for a single profile. */
export function HouseholdProgress({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const ledger = useDeferredLedger(seasonId);
  if (profiles.length < 2) return null;
  return (
    <Section title={t('home.perPerson')}>
      <Card>
        {profiles.map((profile) => (
          <ProfileProgressRow
            key={profile.id}
            profile={profile}
            seasonId={seasonId}
            ledger={ledger}
          />
        ))}
      </Card>
    </Section>
  );
}
