import { getWeatherCondition, isWetForecast } from './weatherConditions';

test.each([
  [0, 'clear'],
  [48, 'fog'],
  [67, 'freezingRain'],
  [86, 'snowShowers'],
  [97, 'thunderstorm'],
  [42, 'unknown'],
  [null, 'unknown'],
])('weatherCode %s is %s', (weatherCode, expectedCondition) => {
  expect(getWeatherCondition(weatherCode)).toBe(expectedCondition);
});

test.each([
  [50, 3, true],
  [49, 61, false],
  [null, 61, true],
  [null, 3, false],
  [null, null, false],
])(
  'isWetForecast with precipProb %s and weatherCode %s is %s',
  (precipProb, weatherCode, isWet) => {
    expect(isWetForecast({ precipProb, weatherCode })).toBe(isWet);
  },
);
