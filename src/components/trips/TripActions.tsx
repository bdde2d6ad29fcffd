import { useState } from 'react';

import { getCoordinates, type Destination } from '../../domain/destinations';
import type { Trip } from '../../domain/records';
import { useOpenRoute } from '../../hooks/destinations/useOpenRoute';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useCalendarEventFactory } from '../../hooks/trips/useCalendarEventFactory';
import { useIcsSharing } from '../../hooks/trips/useIcsSharing';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { exportTripEvent, selectIsTripExported } from '../../store/trips/calendarExports';
import { ActionTile } from '../destinations/ActionTile';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Layout';

/** Hands the trip to other apps: maps, the device calendar and the share sheet. */
export function TripActions({ trip, destination }: { trip: Trip; destination: Destination }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const openRoute = useOpenRoute();
  const createEvent = useCalendarEventFactory();
  const coordinates = getCoordinates(destination);
  const isExported = useAppSelector((state) => selectIsTripExported(state, trip.id));
  const [exportFailure, setExportFailure] = useState<'denied' | 'noCalendar'>();
  const shareTrips = useAsyncHandler(useIcsSharing());
  const shareTrip = () => shareTrips([trip]);
  const exportTrip = useAsyncHandler(async () => {
    const result = await dispatch(exportTripEvent(trip.id, createEvent(trip)));
    const isFailure = result === 'denied' || result === 'noCalendar';
    setExportFailure(isFailure ? result : undefined);
    if (!isFailure) showToast({ message: t(`trips.calendar.${result}`) });
  });
  return (
    <>
      <Row gap="xs" align="stretch">
        {coordinates && (
          <ActionTile
            label={t('destinations.route')}
            icon="navigate-outline"
            onPress={() => openRoute(coordinates)}
            testID="trip-route"
          />
        )}
        <ActionTile
          label={t(isExported ? 'trips.calendar.exported' : 'trips.calendar.export')}
          icon={isExported ? 'checkmark-circle' : 'calendar-outline'}
          onPress={exportTrip}
          testID="trip-export-calendar"
        />
        <ActionTile
          label={t('trips.ics.share')}
          icon="share-outline"
          onPress={shareTrip}
          testID="trip-share-ics"
        />
      </Row>
      {exportFailure && (
        <Banner
          tone="warning"
          message={t(`trips.calendar.${exportFailure}`)}
          actions={[{ label: t('trips.ics.shareFile'), onPress: shareTrip }]}
        />
      )}
    </>
  );
}
