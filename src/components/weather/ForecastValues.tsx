import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { spacing } from '../../config/tokens';
import type { WeatherCacheEntry } from '../../domain/forecast';
import { getWeatherCondition, type WeatherCondition } from '../../domain/weather/weatherConditions';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { WeatherCredit } from './WeatherCredit';

const CONDITION_ICONS: Record<WeatherCondition, IconName> = {
  clear: 'sunny',
  partlyCloudy: 'partly-sunny',
  overcast: 'cloudy',
  fog: 'reorder-three',
  drizzle: 'rainy-outline',
  freezingRain: 'rainy',
  rain: 'rainy',
  snow: 'snow',
  showers: 'rainy',
  snowShowers: 'snow',
  thunderstorm: 'thunderstorm',
  unknown: 'thermometer-outline',
};

interface MeasurementProps {
  label: string;
  value: number | null;
  unit: string;
  testID: string;
}

function Measurement({ label, value, unit, testID }: MeasurementProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Column gap="none" accessible style={styles.measurement}>
      <Text variant="figure" testID={testID}>
        {value === null ? t('common.notApplicable') : `${formatNumber(value)}\u00a0${unit}`}
      </Text>
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

interface ForecastValuesProps {
  forecast: WeatherCacheEntry;
  isValleyStation: boolean;
}

export function ForecastValues({ forecast, isValleyStation }: ForecastValuesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const condition = getWeatherCondition(forecast.weatherCode);
  const conditionText = t(`weather.condition.${condition}`);
  const isSunny = condition === 'clear' || condition === 'partlyCloudy';
  return (
    <Column gap="xs">
      <Text variant="captionStrong">
        {isValleyStation ? t('weather.atValleyStation', { conditionText }) : conditionText}
      </Text>
      <Row wrap>
        <IconTile
          name={CONDITION_ICONS[condition]}
          size={48}
          tint={isSunny ? colors.warning : undefined}
        />
        <Measurement
          label={t('weather.maxTemp')}
          value={forecast.maxTemp}
          unit="°C"
          testID="forecast-max-temp"
        />
        <Measurement
          label={t('weather.precipProb')}
          value={forecast.precipProb}
          unit="%"
          testID="forecast-precip-prob"
        />
      </Row>
      <Row wrap gap="none" justify="space-between" style={styles.source}>
        <Text variant="footnote" color="textMuted" testID="forecast-fetched-at" style={styles.time}>
          {t(isOnline ? 'weather.fetchedAt' : 'weather.fetchedAtOffline', {
            time: formatTimestamp(forecast.fetchedAt),
          })}
        </Text>
        <WeatherCredit />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  measurement: { flexGrow: 1 },
  // The margins offset the padding of the link's touch target.
  source: { marginTop: -spacing.xxs, marginBottom: -spacing.sm },
  time: { marginRight: spacing.xs },
});
