import type { Coordinates } from '../../domain/destinations';

export type PositionResult =
  | { status: 'located'; position: Coordinates }
  /** `unavailable`: location services are off, or there was no fix within the timeout. */
  | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Never prompts: resolves with `denied` unless permission is already granted. */
  getPosition: () => Promise<PositionResult>;
  /** Asks for permission where the system still allows it. */
  requestPosition: () => Promise<PositionResult>;
}
