import { useFormatters } from '../useFormatters';

/** Returns a function that formats a distance as `350 m`, `4.2 km` or `38 km`. */
export function useDistanceText(): (distanceMeters: number) => string {
  const { formatNumber } = useFormatters();
  return (distanceMeters) => {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    return roundedMeters < 1_000
      ? `${roundedMeters}\u00a0m`
      : `${formatNumber(roundedMeters / 1_000, roundedMeters < 9_950 ? 1 : 0)}\u00a0km`;
  };
}
