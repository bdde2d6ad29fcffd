import type { Destination } from '../destinations';
import type { TicketType } from '../enums';
import type { IsoDate } from '../isoDate';
import type { Ledger } from '../ledger';
import type { AmountErrorCode } from '../money';
import type { ProductOption } from '../productOptions';
import type { Profile, Season, SeasonPass, Visit } from '../records';

/** A row, or one person of a row, that the import leaves out. */
export interface RowProblem {
  lineNumber: number;
  code:
    | Exclude<AmountErrorCode, 'empty'>
    | 'extraCells'
    | 'missingDate'
    | 'invalidDate'
    | 'futureDate'
    | 'missingDestination'
    | 'missingProfile'
    | 'attendanceCount'
    | 'textTooLong'
    | 'nameTooLong'
    | 'missingFare'
    | 'seasonClosed'
    | 'profileRequiresPro'
    | 'profileLimit'
    | 'excluded';
  /** The cell or name that causes the problem. */
  value: string;
}

/** One person's part of a row. */
export interface CsvEntry {
  lineNumber: number;
  date: IsoDate;
  destinationName: string;
  /** Empty when the file has no column for people. */
  profileName: string;
  /** Null when the file states none, so that the fare applies. */
  amountCents: number | null;
  ticketType: TicketType | undefined;
  categoryText: string;
  companion: string | undefined;
  visitId: string | undefined;
}

export interface ResolvedEntry extends CsvEntry {
  destinationId: string;
  profileId: string;
}

export type NameTarget = { action: 'match'; id: string } | { action: 'create' | 'exclude' };

/** What the user changed in the preview. The targets are keyed by `NameAssignment.key`. */
export interface CsvChoices {
  destinationTargets: ReadonlyMap<string, NameTarget>;
  profileTargets: ReadonlyMap<string, NameTarget>;
  /** Start dates of the missing seasons that must not be created. */
  excludedSeasonStartDates: readonly IsoDate[];
}

export const DEFAULT_CSV_CHOICES: CsvChoices = {
  destinationTargets: new Map(),
  profileTargets: new Map(),
  excludedSeasonStartDates: [],
};

/** The data that a file is imported into. */
export interface CsvImportContext {
  profiles: readonly Profile[];
  selectableProfiles: readonly Profile[];
  profileColors: readonly [string, ...string[]];
  proUnlocked: boolean;
  destinationsById: ReadonlyMap<string, Destination>;
  seasons: readonly Season[];
  /** With attendees resolved to live profiles. */
  visits: readonly Visit[];
  getLedger: (seasonId: string) => Ledger;
  getSeasonPasses: (seasonId: string) => readonly SeasonPass[];
  getProductOptions: (season: Season, destinationId: string) => readonly ProductOption[];
}
