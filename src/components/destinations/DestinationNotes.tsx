import { catalog as bundledCatalog } from '../../data/catalog';
import type { Destination } from '../../domain/destinations';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../ui/Banner';

function hasCatalogPosition({ id, lat, lng }: Destination): boolean {
  return bundledCatalog.destinations.some(
    (other) => other.id === id && other.lat === lat && other.lng === lng,
  );
}

/** The catalog's conditions and provenance hints, and the user's notes. */
export function DestinationNotes({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const openUrl = useOpenUrl();
  const { catalog, notes } = destination;
  const conditions = [
    catalog?.note?.[language],
    catalog?.dailyLimitGroup && t('destinations.notes.dailyLimitGroup'),
    catalog?.isPositionApproximate &&
      hasCatalogPosition(destination) &&
      t('destinations.notes.approximatePosition'),
  ].filter(Boolean);
  return (
    <>
      {catalog?.isInclusionUnverified && (
        <Banner
          tone="warning"
          message={t('destinations.notes.unverified')}
          actions={[
            {
              label: t('destinations.notes.checkValidity'),
              onPress: () => openUrl(catalog.sourceUrl),
            },
          ]}
        />
      )}
      {conditions.length > 0 && <Banner message={conditions.join(' ')} />}
      {notes ? (
        <Banner
          tone="neutral"
          icon="document-text"
          title={t('destinations.notes.title')}
          message={notes}
        />
      ) : null}
    </>
  );
}
