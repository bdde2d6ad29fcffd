export const TICKET_TYPES = ['adult', 'child', 'youth', 'senior', 'other'] as const;
export type TicketType = (typeof TICKET_TYPES)[number];

export const CATEGORIES = ['lift', 'pool', 'ice_rink', 'museum', 'sauna', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const PERIODS = ['winter', 'summer', 'all_year'] as const;
export type Period = (typeof PERIODS)[number];

/** `custom` is a product that the user names through `Fare.label`. */
export const PRODUCTS = [
  'day_ticket',
  'day_ticket_low_season',
  'day_ticket_peak_season',
  'half_day',
  'hours_4',
  'hours_3',
  'hours_2_5',
  'hours_2',
  'evening',
  'round_trip',
  'round_trip_mid_station',
  'round_trip_first_section',
  'ascent',
  'single_entry',
  'custom',
] as const;
export type Product = (typeof PRODUCTS)[number];

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export const RECORD_KINDS = [
  'profile',
  'season',
  'seasonPass',
  'destination',
  'fare',
  'visit',
  'partnerBonus',
  'bonusUse',
  'trip',
  'seasonCard',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const SEASON_CARD_FORMATS = ['story', 'square'] as const;
export type SeasonCardFormat = (typeof SEASON_CARD_FORMATS)[number];

export const SEASON_CARD_FIGURES = [
  'savedAmount',
  'roi',
  'breakEvenDate',
  'visitCount',
  'destinationCount',
  'topDestination',
  'bestMonth',
  'profileNames',
] as const;
export type SeasonCardFigure = (typeof SEASON_CARD_FIGURES)[number];
