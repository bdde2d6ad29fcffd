import { z } from 'zod';

import { createDestinationRecord } from '../../domain/destinations';
import { PERIODS, PRODUCTS } from '../../domain/enums';
import { listCatalogFares } from '../../domain/fares';
import {
  amountCentsSchema,
  destinationSchema,
  idSchema,
  partnerBonusSchema,
  ticketTypeSchema,
} from '../../domain/recordSchemas';
import { catalog } from '.';

const localizedTextSchema = z.strictObject({ de: z.string().min(1), en: z.string().min(1) });
const destinationIds = catalog.destinations.map(({ id }) => id);
const listFares = (catalogSeason) =>
  destinationIds.flatMap((id) => listCatalogFares({ catalogSeason, isExact: true }, 'season', id));
const expectDistinct = (values) => expect(new Set(values).size).toBe(values.length);

test('every destination is a valid record in Tyrol with valid catalog attributes', () => {
  const attributesSchema = z.strictObject({
    venueType: z.enum(['outdoor', 'indoor', 'mixed']),
    operatingPeriod: z.enum(PERIODS),
    dailyLimitGroup: z.string().optional(),
    coveredProduct: z.enum(PRODUCTS).optional(),
    isGlacier: z.boolean().optional(),
    isInclusionUnverified: z.boolean().optional(),
    isPositionApproximate: z.boolean().optional(),
    note: localizedTextSchema.optional(),
    sourceUrl: z.url(),
  });
  const positionSchema = z.object({
    lat: z.number().min(46.6).max(47.8),
    lng: z.number().min(10).max(13),
  });
  for (const destination of catalog.destinations) {
    destinationSchema.parse({ ...createDestinationRecord(destination), updatedAt: 0 });
    attributesSchema.parse(destination.catalog);
    positionSchema.parse(destination);
  }
  expectDistinct(destinationIds);
});

describe.each(catalog.seasons)('season $label', (catalogSeason) => {
  test('fares are valid, distinct and refer to existing destinations and notes', () => {
    const fareGroupSchema = z.strictObject({
      product: z.enum(PRODUCTS),
      period: z.enum(PERIODS),
      amountsCents: z.partialRecord(ticketTypeSchema, amountCentsSchema),
      sourceUrl: z.url(),
      priceSeason: z.string().optional(),
      isApproximate: z.boolean().optional(),
      noteKey: z.enum(Object.keys(catalogSeason.fareNotes)).optional(),
    });
    z.partialRecord(z.enum(destinationIds), z.array(fareGroupSchema)).parse(
      catalogSeason.fareGroupsByDestinationId,
    );
    expectDistinct(listFares(catalogSeason).map(({ id }) => idSchema.parse(id)));
  });

  test('pass tariffs are valid and cheaper in presale', () => {
    for (const tariff of catalogSeason.passTariffs) {
      z.object({ ticketType: ticketTypeSchema, label: localizedTextSchema }).parse(tariff);
      expect(amountCentsSchema.parse(tariff.presaleCents)).toBeLessThan(tariff.regularCents);
    }
  });

  test('partner bonuses are valid records in both languages', () => {
    for (const { sourceId, description, ...fields } of catalogSeason.partnerBonuses) {
      for (const text of Object.values(localizedTextSchema.parse(description))) {
        partnerBonusSchema.parse({
          ...fields,
          kind: 'partnerBonus',
          id: sourceId,
          seasonId: 'season',
          description: text,
          updatedAt: 0,
        });
      }
    }
    expectDistinct(catalogSeason.partnerBonuses.map(({ sourceId }) => sourceId));
  });
});

test('the 2026/27 catalog is complete', () => {
  const [catalogSeason] = catalog.seasons;
  expect(catalog.destinations).toHaveLength(74);
  expect(
    catalog.destinations.filter(({ entryLimitPerSeason }) => entryLimitPerSeason === 3),
  ).toHaveLength(12);
  expect(
    catalog.destinations.filter((destination) => destination.catalog.dailyLimitGroup),
  ).toHaveLength(5);
  expect(listFares(catalogSeason)).toHaveLength(524);
  expect(catalogSeason.partnerBonuses).toHaveLength(53);
  expect(catalogSeason.passTariffs).toHaveLength(9);
});
