import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalog } from '../../data/catalog';
import type { PartyContext } from '../../domain/insights/partyContext';
import { getWeekendDate, suggestDestinations } from '../../domain/insights/suggestions';
import type { IsoDate } from '../../domain/isoDate';
import type { Season } from '../../domain/records';
import { listUsualProfiles } from '../../domain/visits/visitQuote';
import { isWetForecast } from '../../domain/weather/weatherConditions';
import { useUserPosition } from '../../hooks/destinations/useUserPosition';
import { usePassHolderContext } from '../../hooks/insights/usePassHolderContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { useForecast } from '../../hooks/weather/useForecast';
import { selectToday } from '../../store/runtimeSlice';
import { selectSelectableProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasonByDate } from '../../store/selectors/seasonSelectors';
import { Banner } from '../ui/Banner';
import { HorizontalScroller } from '../ui/Chip';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { WeatherCredit } from '../weather/WeatherCredit';
import { SuggestionCard } from './SuggestionCard';

const SuggestionList = memo(function SuggestionList({
  context,
  date,
}: {
  context: PartyContext;
  date: IsoDate;
}) {
  const { t } = useTranslation();
  const { position } = useUserPosition();
  // The request names the region's centre, so the user's position stays on the device.
  const { forecast } = useForecast({
    destinationId: 'region-center',
    coordinates: catalog.regionCenter,
    date,
  });
  const selectableProfiles = useAppSelector(selectSelectableProfiles);
  const profiles = listUsualProfiles({
    days: context.ledger.days,
    seasonPasses: context.seasonPasses,
    selectableProfiles: context.profiles.filter((profile) => selectableProfiles.includes(profile)),
  });
  const suggestions = suggestDestinations({
    ...context,
    profiles,
    date,
    origin: position ?? catalog.regionCenter,
    isWet: forecast && isWetForecast(forecast),
  });
  if (suggestions.length === 0)
    return <Banner tone="neutral" message={t('insights.suggestions.empty')} />;
  return (
    <View>
      <HorizontalScroller>
        {suggestions.map((suggestion) => (
          <SuggestionCard
            key={suggestion.destination.id}
            suggestion={suggestion}
            date={date}
            profiles={profiles}
            isDistanceShown={position !== undefined}
          />
        ))}
      </HorizontalScroller>
      {forecast && <WeatherCredit />}
    </View>
  );
});

function SeasonSuggestions({ season, date }: { season: Season; date: IsoDate }) {
  return <SuggestionList context={usePassHolderContext(season)} date={date} />;
}

/** Renders nothing unless today is in an active season. */
export function SuggestionSection() {
  const { t } = useTranslation();
  const [day, setDay] = useState<'today' | 'weekend'>('today');
  const today = useAppSelector(selectToday);
  const season = useAppSelector((state) => selectSeasonByDate(state, today));
  if (season?.status !== 'active') return null;
  return (
    <Section
      title={t('insights.suggestions.title')}
      action={
        <View style={styles.dayControl}>
          <SegmentedControl
            label={t('common.date')}
            value={day}
            options={[
              { value: 'today', label: t('common.today') },
              { value: 'weekend', label: t('insights.suggestions.weekend') },
            ]}
            onChange={setDay}
          />
        </View>
      }
      testID="suggestions"
    >
      <SeasonSuggestions season={season} date={day === 'today' ? today : getWeekendDate(today)} />
    </Section>
  );
}

const styles = StyleSheet.create({ dayControl: { minWidth: 184 } });
