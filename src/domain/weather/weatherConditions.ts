import type { Forecast } from '../forecast';

const PRECIPITATION_CODES = {
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63, 65],
  snow: [71, 73, 75, 77],
  showers: [80, 81, 82],
  snowShowers: [85, 86],
  thunderstorm: [95, 96, 97, 99],
};

/** WMO weather interpretation codes. */
const CODES_BY_CONDITION = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  ...PRECIPITATION_CODES,
};

type KnownCondition = keyof typeof CODES_BY_CONDITION;
export type WeatherCondition = KnownCondition | 'unknown';

const WET_PROBABILITY_PERCENT = 50;

export function getWeatherCondition(weatherCode: number | null): WeatherCondition {
  const conditions = Object.keys(CODES_BY_CONDITION) as KnownCondition[];
  return (
    conditions.find((condition) =>
      CODES_BY_CONDITION[condition].some((code) => code === weatherCode),
    ) ?? 'unknown'
  );
}

/**
 * `weatherCode` is the most severe code of any hour of the day, so it decides only when
 * `precipProb` is missing.
 */
export function isWetForecast({
  precipProb,
  weatherCode,
}: Pick<Forecast, 'precipProb' | 'weatherCode'>): boolean {
  return precipProb === null
    ? getWeatherCondition(weatherCode) in PRECIPITATION_CODES
    : precipProb >= WET_PROBABILITY_PERCENT;
}
