import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { Profile } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { selectSeasonParticipants } from '../../store/seasons/selectSeasonParticipants';
import { selectSavings } from '../../store/selectors/ledgerSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Column } from '../ui/Layout';
import { ListGroup, ListRow } from '../ui/ListRow';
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
    <ListRow
      leading={<ProfileAvatar profile={profile} size={40} />}
      title={profile.name}
      subtitle={`${t('common.visitCount', { count: visitCount })}\n${resultText}`}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="bodyStrong">{formatAmount(savedAmountCents)}</Text>
          {roiPercent !== null && (
            <Text variant="captionStrong" color={remainingCents > 0 ? 'textMuted' : 'success'}>
              {formatSignedPercent(roiPercent)}
            </Text>
          )}
        </Column>
      }
      testID="review-profile-row"
    />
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
      <ListGroup>
        {profiles.map((profile) => (
          <ProfileResultRow key={profile.id} profile={profile} seasonId={seasonId} />
        ))}
      </ListGroup>
    </Section>
  );
}
