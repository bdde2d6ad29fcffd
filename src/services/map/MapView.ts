import type { Coordinates } from '../../domain/destinations';
import type { Category, Language } from '../../domain/enums';
import type { MapCamera } from '../../domain/explore/mapCamera';

export interface MapPin {
  id: string;
  name: string;
  category: Category;
  position: Coordinates;
  isVisited: boolean;
}

/** The view fills its parent and takes its colours from the theme. */
export interface MapViewProps {
  /** The accessible name. */
  label: string;
  language: Language;
  pins: readonly MapPin[];
  /** The map moves whenever this object's identity changes; in between, the user controls it. */
  camera: MapCamera;
  userPosition?: Coordinates;
  /** Distance of the attribution from the bottom edge, so that nothing covers it. */
  bottomInset: number;
  /** Receives several ids when pins overlap at the highest cluster zoom. */
  onPressPins?: (pinIds: string[]) => void;
  onPressMap?: (position: Coordinates) => void;
  /** The map cannot be displayed at all. */
  onLoadError: () => void;
}
