import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { getCoordinates, type Destination } from '../../domain/destinations';
import type { IsoDate } from '../../domain/isoDate';
import { getFirstForecastDate } from '../../domain/weather/forecastRules';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useForecast } from '../../hooks/weather/useForecast';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ForecastValues } from './ForecastValues';

interface DestinationForecastProps {
  destination: Destination;
  /** Today or later. */
  date: IsoDate;
}

/** The forecast, or the reason why there is none. Render it as the last child of a `Card`. */
export function DestinationForecast({ destination, date }: DestinationForecastProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { status, forecast, refetchForecast } = useForecast({
    destinationId: destination.id,
    coordinates: getCoordinates(destination),
    date,
  });

  if (status === 'available') {
    const isValleyStation = destination.category === 'lift' && !destination.custom;
    return forecast && <ForecastValues forecast={forecast} isValleyStation={isValleyStation} />;
  }
  const isPending = status === 'outOfRange' || status === 'unreachable';
  return (
    <Row testID="forecast-status">
      <IconTile
        name={status === 'unreachable' ? 'cloud-offline-outline' : 'partly-sunny-outline'}
        size={48}
        tint={colors.textMuted}
      />
      <Column fill gap="none">
        <Text variant="captionStrong">
          {t(isPending ? 'weather.notYetAvailable' : 'weather.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t(`weather.status.${status}`, {
            date: formatDate(getFirstForecastDate(date), 'dayMonth'),
          })}
        </Text>
      </Column>
      {status === 'loading' && <ActivityIndicator color={colors.primaryText} aria-hidden />}
      {status === 'unreachable' && (
        <IconButton icon="refresh" label={t('common.retry')} onPress={refetchForecast} />
      )}
    </Row>
  );
}
