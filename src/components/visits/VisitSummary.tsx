import { sumVisitAmountCents } from '../../domain/ledger';
import type { Visit } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProfilesById } from '../../store/selectors/profileSelectors';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { ListGroup, ListRow } from '../ui/ListRow';
import { VisitDestinationCard } from './VisitDestinationCard';

/** The destination, date, companion and amounts of a visit, without controls. */
export function VisitSummary({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const getDestination = useDestinationLookup();
  const profilesById = useAppSelector(selectProfilesById);
  return (
    <>
      <VisitDestinationCard destination={getDestination(visit.destinationId)} />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatDate(visit.date)}
          subtitle={visit.companion && t('visits.withCompanion', { companion: visit.companion })}
          valueText={formatAmount(sumVisitAmountCents(visit))}
        />
        {visit.attendees.map(({ profileId, ticketType, savedAmountCents }) => {
          const profile = profilesById.get(profileId);
          return (
            <ListRow
              key={profileId}
              leading={profile && <ProfileAvatar profile={profile} />}
              title={profile?.name ?? t('visits.flag.orphaned')}
              subtitle={t(`common.ticketType.${ticketType}`)}
              valueText={formatAmount(savedAmountCents)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
