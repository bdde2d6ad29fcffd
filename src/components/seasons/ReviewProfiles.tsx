import { shallowEqual } from 'react-redux';

import type { Profile } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasonParticipants } from '../../store/seasons/selectSeasonParticipants';
import { selectSavings } from '../../store/selectors/ledgerSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function ProfileResultRow({ profile, seasonId }: { profile: Profile; seasonId: string }) {
  const { t } = useTranslation();
  const { formatAmount, formatSignedPercent } = useFormatters();
  const getBreakEvenText = useBreakEvenText();
  const savings = useAppSelector((state) => selectSavings(state, seasonId, profile.id));
  const { savedAmountCents, remainingCents, roiPercent, visitCount } = savings;
  const resultText =
    remainingCents > 0
      ? t('seasons.review.short', { amount: formatAmount(remainingCents) })
      : getBreakEvenText(savings);
  return (
    <Row accessible testID="review-profile-row">
      <ProfileAvatar profile={profile} size={40} />
      <Column fill gap="none">
        <Row wrap gap="none" justify="space-between">
          <Text variant="bodyStrong">{profile.name}</Text>
          <Text variant="bodyStrong">{formatAmount(savedAmountCents)}</Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {[
            t('common.visitCount', { count: visitCount }),
            roiPercent !== null && formatSignedPercent(roiPercent),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text variant="captionStrong" color={savings.breakEvenDate ? 'success' : 'textMuted'}>
          {resultText}
        </Text>
      </Column>
    </Row>
  );
}

/** Renders nothing when the season has a single participant. */
export function ReviewProfiles({ seasonId }: { seasonId: string }) {
  const { t } = useTranslation();
  const profiles = useAppSelector(
    (state) => selectSeasonParticipants(state, seasonId),
    shallowEqual,
  );
  if (profiles.length < 2) return null;
  return (
    <Section title={t('home.perPerson')}>
      <Card>
        {profiles.map((profile) => (
          <ProfileResultRow key={profile.id} profile={profile} seasonId={seasonId} />
        ))}
      </Card>
    </Section>
  );
}
