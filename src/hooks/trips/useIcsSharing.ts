import type { Trip } from '../../domain/records';
import { formatIcs } from '../../domain/trips/formatIcs';
import { useDestinationLookup } from '../useDestinationLookup';
import { useServices } from '../useServices';
import { useTranslation } from '../useTranslation';

/** Returns a function that opens the share sheet with one .ics file for `trips`. */
export function useIcsSharing(): (trips: readonly Trip[]) => Promise<void> {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const getDestination = useDestinationLookup();
  return (trips) =>
    fileSharing.shareFile({
      fileName: `${t('trips.ics.fileName', { count: trips.length, date: trips[0]?.date })}.ics`,
      mimeType: 'text/calendar',
      writeContent: (writeChunk) =>
        writeChunk(new TextEncoder().encode(formatIcs(trips, getDestination))),
    });
}
