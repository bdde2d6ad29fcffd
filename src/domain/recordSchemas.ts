import { z } from 'zod';

import {
  CATEGORIES,
  PERIODS,
  PRODUCTS,
  RECORD_KINDS,
  SEASON_CARD_FIGURES,
  SEASON_CARD_FORMATS,
  TICKET_TYPES,
} from './enums';
import {
  MAX_AMOUNT_CENTS,
  MAX_COLLAGE_PHOTO_COUNT,
  MAX_LIMIT_PER_SEASON,
  MAX_NOTE_LENGTH,
  MAX_PROFILE_COUNT,
  MAX_PROFILE_NAME_LENGTH,
  MAX_SEASON_LABEL_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from './inputLimits';

/** An id is valid as a Firestore document id, a file name and a plain object key. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w.~-]{0,199}$/)
  .refine((id) => !(id in Object.prototype), 'id must not be a property name of Object.prototype');
export const isoDateSchema = z.iso.date();
export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const ticketTypeSchema = z.enum(TICKET_TYPES);

/** Milliseconds since the Unix epoch, within the range of `Date`. */
const timestampSchema = z.int().min(0).max(8.64e15);
const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
const noteSchema = z.string().max(MAX_NOTE_LENGTH);
const seasonLabelSchema = z.string().trim().min(1).max(MAX_SEASON_LABEL_LENGTH);
const limitPerSeasonSchema = z.int().min(1).max(MAX_LIMIT_PER_SEASON);
const identityShape = { id: idSchema, updatedAt: timestampSchema };

const profileSchema = z.strictObject({
  kind: z.literal('profile'),
  ...identityShape,
  name: z.string().trim().min(1).max(MAX_PROFILE_NAME_LENGTH),
  ticketType: ticketTypeSchema,
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  createdAt: timestampSchema,
});

const seasonSchema = z
  .strictObject({
    kind: z.literal('season'),
    ...identityShape,
    label: seasonLabelSchema,
    startDate: isoDateSchema,
    endDate: isoDateSchema,
    status: z.enum(['active', 'closed']),
    closedAt: timestampSchema.optional(),
  })
  .refine((season) => season.startDate <= season.endDate, {
    path: ['endDate'],
    error: 'endDate must not precede startDate',
  });

const seasonPassSchema = z.strictObject({
  kind: z.literal('seasonPass'),
  ...identityShape,
  seasonId: idSchema,
  profileId: idSchema,
  ticketType: ticketTypeSchema,
  priceCents: amountCentsSchema,
});

export const destinationSchema = z.strictObject({
  kind: z.literal('destination'),
  ...identityShape,
  name: titleSchema,
  category: z.enum(CATEGORIES),
  town: titleSchema.optional(),
  lat: z.number().min(-90).max(90).optional(),
  lng: z.number().min(-180).max(180).optional(),
  website: z
    .string()
    .max(MAX_URL_LENGTH)
    .regex(/^https?:\/\/\S+$/i)
    .optional(),
  notes: noteSchema.optional(),
  entryLimitPerSeason: limitPerSeasonSchema.optional(),
  custom: z.boolean(),
  isHidden: z.boolean().optional(),
  /** The user left the details of this catalog entry unchanged, so only `isHidden` applies. */
  followsCatalog: z.boolean().optional(),
});

const fareSchema = z.strictObject({
  kind: z.literal('fare'),
  ...identityShape,
  seasonId: idSchema,
  destinationId: idSchema,
  ticketType: ticketTypeSchema,
  product: z.enum(PRODUCTS),
  period: z.enum(PERIODS),
  label: titleSchema.optional(),
  amountCents: amountCentsSchema,
  /** Label of the season that the fare was copied from; absent once the user edits the fare. */
  copiedFromSeason: seasonLabelSchema.optional(),
});

export const attendeeSchema = z.strictObject({
  profileId: idSchema,
  ticketType: ticketTypeSchema,
  fareId: idSchema.optional(),
  savedAmountCents: amountCentsSchema,
});

const visitSchema = z.strictObject({
  kind: z.literal('visit'),
  ...identityShape,
  /** The season at the time of saving. Totals assign a visit to a season by `date`. */
  seasonId: idSchema,
  destinationId: idSchema,
  date: isoDateSchema,
  /** `ProductOption.key` of the chosen product. */
  productKey: z
    .string()
    .max(2 * MAX_TITLE_LENGTH)
    .optional(),
  attendees: z
    .array(attendeeSchema)
    .min(1)
    .max(MAX_PROFILE_COUNT)
    .refine(
      (attendees) =>
        new Set(attendees.map((attendee) => attendee.profileId)).size === attendees.length,
      'attendees must have distinct profileId values',
    ),
  companion: titleSchema.optional(),
  photoId: idSchema.optional(),
  createdAt: timestampSchema,
});

export const partnerBonusSchema = z.strictObject({
  kind: z.literal('partnerBonus'),
  ...identityShape,
  seasonId: idSchema,
  destinationId: idSchema.optional(),
  title: titleSchema,
  description: noteSchema,
  town: titleSchema.optional(),
  discountPercent: z.int().min(1).max(100).optional(),
  discountCents: amountCentsSchema.optional(),
  limitPerSeason: limitPerSeasonSchema.optional(),
  validFrom: isoDateSchema.optional(),
  validTo: isoDateSchema.optional(),
  /** Label of the season that the bonus was copied from; absent once the user edits the bonus. */
  copiedFromSeason: seasonLabelSchema.optional(),
});

const bonusUseSchema = z.strictObject({
  kind: z.literal('bonusUse'),
  ...identityShape,
  bonusId: idSchema,
  profileId: idSchema,
  date: isoDateSchema,
  amountCents: amountCentsSchema.optional(),
  createdAt: timestampSchema,
});

export const tripSchema = z.strictObject({
  kind: z.literal('trip'),
  ...identityShape,
  destinationId: idSchema,
  date: isoDateSchema,
  profileIds: z.array(idSchema).max(MAX_PROFILE_COUNT),
  note: noteSchema.optional(),
  status: z.enum(['planned', 'done', 'cancelled']),
  reminder: z.boolean(),
  /** The visit that completed the trip. */
  visitId: idSchema.optional(),
});

const seasonCardSchema = z.strictObject({
  kind: z.literal('seasonCard'),
  ...identityShape,
  seasonId: idSchema,
  template: z.int().min(1).max(99),
  format: z.enum(SEASON_CARD_FORMATS),
  figures: z.array(z.enum(SEASON_CARD_FIGURES)).max(SEASON_CARD_FIGURES.length),
  photoIds: z.array(idSchema).max(MAX_COLLAGE_PHOTO_COUNT),
  createdAt: timestampSchema,
});

export const liveRecordSchema = z.discriminatedUnion('kind', [
  profileSchema,
  seasonSchema,
  seasonPassSchema,
  destinationSchema,
  fareSchema,
  visitSchema,
  partnerBonusSchema,
  bonusUseSchema,
  tripSchema,
  seasonCardSchema,
]);

export const tombstoneSchema = z.strictObject({
  kind: z.enum(RECORD_KINDS),
  ...identityShape,
  isDeleted: z.literal(true),
  mergedIntoId: idSchema.optional(),
});

export const storedRecordSchema = z.union([liveRecordSchema, tombstoneSchema]);
