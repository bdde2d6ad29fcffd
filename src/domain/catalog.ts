import type { Destination } from './destinations';
import type { LocalizedText, Period, Product, TicketType } from './enums';
import { addCalendarDays, countDaysBetween, type IsoDate } from './isoDate';
import type { PartnerBonusRecord } from './records';
import { containsDate, type DateRange } from './seasons';

interface PassTariff {
  id: string;
  ticketType: TicketType;
  label: LocalizedText;
  /** The tariff requires a parent's pass. */
  isFamilyPrice: boolean;
  presaleCents: number;
  regularCents: number;
  birthYearFrom?: number;
  birthYearTo?: number;
}

/** Fares of one product that share their provenance. */
interface CatalogFareGroup {
  product: Product;
  period: Period;
  amountsCents: Partial<Record<TicketType, number>>;
  sourceUrl: string;
  /** Present when the prices date from before the catalog season. */
  priceSeason?: string;
  isApproximate?: boolean;
  /** Key of `CatalogSeason.fareNotes`. */
  noteKey?: string;
}

interface CatalogPartnerBonus extends Omit<
  PartnerBonusRecord,
  'kind' | 'id' | 'updatedAt' | 'seasonId' | 'description' | 'copiedFromSeason'
> {
  sourceId: string;
  description: LocalizedText;
}

export interface CatalogSeason extends DateRange {
  label: string;
  presaleEndDate: IsoDate;
  passTariffs: PassTariff[];
  passTariffSourceUrl: string;
  fareGroupsByDestinationId: Record<string, CatalogFareGroup[]>;
  fareNotes: Record<string, LocalizedText>;
  partnerBonuses: CatalogPartnerBonus[];
  partnerBonusSourceUrl: string;
}

export interface Catalog {
  regionCenter: { lat: number; lng: number };
  destinations: Destination[];
  /** In chronological order. */
  seasons: [CatalogSeason, ...CatalogSeason[]];
}

export interface CatalogMatch {
  catalogSeason: CatalogSeason;
  /** False when the catalog lacks the season and the nearest one substitutes for it. */
  isExact: boolean;
}

/** Matches by the midpoint of `season`, so that editing its first or last day keeps the match. */
export function matchCatalogSeason(catalog: Catalog, season: DateRange): CatalogMatch {
  const midpoint = addCalendarDays(
    season.startDate,
    Math.floor(countDaysBetween(season.startDate, season.endDate) / 2),
  );
  const catalogSeason =
    catalog.seasons.findLast(({ startDate }) => startDate <= midpoint) ?? catalog.seasons[0];
  return { catalogSeason, isExact: containsDate(catalogSeason, midpoint) };
}
