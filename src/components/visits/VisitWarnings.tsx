import { useNavigation } from '@react-navigation/native';

import { hasAttendee } from '../../domain/visits/duplicateVisits';
import type { AttendeeQuote, VisitQuote } from '../../domain/visits/visitQuote';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../ui/Banner';
import { ClosedSeasonBanner } from './ClosedSeasonBanner';

function describeAttendees(attendees: AttendeeQuote[]): { count: number; names: string } {
  return {
    count: attendees.length,
    names: attendees.map(({ profile }) => profile.name).join(', '),
  };
}

export function VisitWarnings({ quote }: { quote: VisitQuote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const getDestination = useDestinationLookup();
  const { season, date, destination, attendees, duplicates } = quote;

  if (season?.status === 'closed') return <ClosedSeasonBanner season={season} />;
  if (!season) {
    return (
      <Banner
        tone="warning"
        message={t('visits.noSeason.message', { date: formatDate(date) })}
        actions={[
          {
            label: t('visits.noSeason.create'),
            onPress: () => navigation.navigate('SeasonCreate', { date }),
          },
        ]}
        testID="visit-season-warning"
      />
    );
  }

  const overLimitAttendees = attendees.filter(({ exclusion }) => exclusion === 'overLimit');
  const duplicateAttendees = describeAttendees(
    attendees.filter(({ profile }) => duplicates.some((visit) => hasAttendee(visit, profile.id))),
  );
  const groupDuplicate = duplicates.find(({ destinationId }) => destinationId !== destination.id);
  return (
    <>
      {overLimitAttendees.length > 0 && (
        <Banner
          tone="warning"
          title={t('visits.limit.title', { limit: destination.entryLimitPerSeason })}
          message={t('visits.limit.message', describeAttendees(overLimitAttendees))}
          testID="visit-limit-warning"
        />
      )}
      {duplicates.length > 0 && (
        <Banner
          tone="warning"
          title={t('visits.duplicate.title')}
          message={
            groupDuplicate
              ? t('visits.duplicate.groupMessage', {
                  ...duplicateAttendees,
                  destination: getDestination(groupDuplicate.destinationId).name,
                })
              : t('visits.duplicate.message', duplicateAttendees)
          }
          testID="visit-duplicate-warning"
        />
      )}
    </>
  );
}
