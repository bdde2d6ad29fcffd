import { calculateSavings } from '../../domain/savings';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { BarRow } from './BarRow';
import type { StatisticsScope } from './statisticsScope';

/** A bar is empty at an ROI of −100 % and full at the highest ROI, or at 0 % if that is higher. */
export function RoiComparisonSection({ ledger, seasonPasses }: StatisticsScope) {
  const { t } = useTranslation();
  const { formatAmount, formatSignedPercent } = useFormatters();
  const profiles = useAppSelector(selectProfiles);
  if (profiles.length < 2) return null;
  const rows = profiles.map((profile) => ({
    profile,
    ...calculateSavings(ledger, seasonPasses, profile.id),
  }));
  const maximumPercent = Math.max(0, ...rows.map(({ roiPercent }) => roiPercent ?? 0));
  return (
    <Section title={t('statistics.roiByPerson')}>
      <Card>
        {rows.map(({ profile, roiPercent, hasPass, savedAmountCents, passPriceCents }) => (
          <BarRow
            key={profile.id}
            leading={<ProfileAvatar profile={profile} size={44} />}
            label={profile.name}
            valueText={
              roiPercent === null ? t('common.notApplicable') : formatSignedPercent(roiPercent)
            }
            detailText={
              hasPass
                ? t('home.savedOfPrice', {
                    saved: formatAmount(savedAmountCents),
                    price: formatAmount(passPriceCents),
                  })
                : t('home.noPass')
            }
            ratio={roiPercent === null ? 0 : (roiPercent + 100) / (maximumPercent + 100)}
            barColor={profile.color}
            testID="statistics-profile-roi"
          />
        ))}
      </Card>
    </Section>
  );
}
