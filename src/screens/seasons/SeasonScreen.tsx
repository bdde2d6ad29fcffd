import { HelpButton } from '../../components/help/HelpButton';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { SeasonDetails } from '../../components/seasons/SeasonDetails';
import { SeasonListSection } from '../../components/seasons/SeasonListSection';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectCurrentSeason, selectSeasons } from '../../store/selectors/seasonSelectors';

/** Shows the season `seasonId`. Without it, shows the current season and lists the others. */
export function SeasonScreen({ navigation, route }: RootScreenProps<'Season'>) {
  const { t } = useTranslation();
  const seasons = useAppSelector(selectSeasons);
  const currentSeason = useAppSelector(selectCurrentSeason);
  const requestedId = route.params?.seasonId;
  const requestedSeason = useRetainedRecord(seasons.find(({ id }) => id === requestedId));
  const headerProps = { title: t('seasons.title'), actions: <HelpButton topic="seasons" /> };

  if (requestedId !== undefined) {
    if (!requestedSeason) return <MissingRecordScreen kind="season" />;
    return (
      <Screen {...headerProps}>
        <SeasonDetails season={requestedSeason} onDelete={() => navigation.goBack()} />
      </Screen>
    );
  }

  function openSeason(seasonId: string): void {
    // Unlike `navigate`, `push` would open a second copy on a double tap.
    if (navigation.isFocused())
      navigation.push(seasonId === currentSeason?.id ? 'SeasonReview' : 'Season', { seasonId });
  }
  return (
    <Screen {...headerProps}>
      {currentSeason ? (
        <SeasonDetails season={currentSeason} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('seasons.empty.title')}
          message={t('seasons.empty.message')}
        />
      )}
      <SeasonListSection
        title={t('seasons.otherOpen')}
        seasons={seasons.filter((season) => season.status === 'active' && season !== currentSeason)}
        onSelect={openSeason}
      />
      <SeasonListSection
        title={t('seasons.archive')}
        seasons={seasons.filter(({ status }) => status === 'closed')}
        onSelect={openSeason}
        testID="season-archive"
      />
      <Button
        variant={currentSeason?.status === 'active' ? 'secondary' : 'primary'}
        icon="add"
        label={t(currentSeason ? 'seasons.startNext' : 'seasons.start')}
        onPress={() => navigation.navigate('SeasonCreate')}
        testID="season-add"
      />
    </Screen>
  );
}
