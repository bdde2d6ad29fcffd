import type { Ledger } from '../../domain/ledger';
import type { Season, SeasonPass } from '../../domain/records';
import type { Savings } from '../../domain/savings';

/** The season and profile that the sections of the Statistics screen describe. */
export interface StatisticsScope {
  season: Season;
  seasonPasses: readonly SeasonPass[];
  ledger: Ledger;
  /** Undefined for the household. */
  profileId: string | undefined;
  savings: Savings;
}

export interface ChartScope extends StatisticsScope {
  /** The outer width of the card that holds the chart. */
  cardWidth: number;
}
