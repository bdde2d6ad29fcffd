import type { Catalog, CatalogSeason } from '../../domain/catalog';
import fareNotes from './2026-27/fareNotes.json';
import fares from './2026-27/fares.json';
import partnerBonuses from './2026-27/partnerBonuses.json';
import passTariffs from './2026-27/passTariffs.json';
import destinations from './destinations.json';

// JSON imports widen enum values to `string`; catalog.test.ts validates the asserted types.
export const catalog: Catalog = {
  regionCenter: { lat: 47.2687, lng: 11.3933 },
  destinations: destinations as Catalog['destinations'],
  seasons: [
    {
      label: '2026/27',
      startDate: '2026-10-01',
      endDate: '2027-09-30',
      presaleEndDate: '2026-10-31',
      passTariffs: passTariffs as CatalogSeason['passTariffs'],
      passTariffSourceUrl: 'https://www.freizeitticket.at/ticket/preise/',
      fareGroupsByDestinationId: fares as CatalogSeason['fareGroupsByDestinationId'],
      fareNotes,
      partnerBonuses,
      partnerBonusSourceUrl: 'https://www.freizeitticket.at/bonus/',
    },
  ],
};
