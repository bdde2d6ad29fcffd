export type RuleViolationCode =
  | 'seasonClosed'
  | 'seasonOverlap'
  | 'seasonStrandsVisits'
  | 'seasonStrandsBonusUses'
  | 'dateInNoSeason'
  | 'dateInFuture'
  | 'profileLimit'
  | 'profileRequiresPro'
  | 'profileNotSelectable'
  | 'destinationHasVisits';

/** A refused change. `code` selects the message for the user, and `details` fills its placeholders. */
export class RuleViolationError extends Error {
  override readonly name = 'RuleViolationError';

  constructor(
    readonly code: RuleViolationCode,
    readonly details: { count?: number; seasonLabel?: string } = {},
  ) {
    super(`change violates rule ${code}`);
  }
}
