import { useNavigation } from '@react-navigation/native';

import type { Season } from '../../domain/records';
import { useSeasonOperations } from '../../hooks/seasons/useSeasonOperations';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectSeasonPhase, selectSuccessorSeason } from '../../store/seasons/seasonPhaseSelectors';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';
import { Banner } from '../ui/Banner';

function InactiveSeasonBanner({
  season,
  phase,
}: {
  season: Season;
  phase: 'upcoming' | 'ended' | 'closed';
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { requestClose } = useSeasonOperations(season);
  const successor = useAppSelector((state) => selectSuccessorSeason(state, season));
  const nextSeason = phase === 'upcoming' ? season : successor;
  const seasonAction =
    phase === 'ended'
      ? { label: t('seasons.close.action'), onPress: requestClose }
      : { label: t('seasons.guide.open'), onPress: () => navigation.navigate('Season') };
  const startAction = {
    label: t('seasons.startNext'),
    onPress: () => navigation.navigate('SeasonCreate'),
  };
  return (
    <Banner
      icon="flag"
      title={t(`seasons.guide.title.${phase}`, { label: season.label })}
      message={
        nextSeason
          ? t('seasons.guide.nextStart', { date: formatDate(nextSeason.startDate) })
          : t(phase === 'ended' ? 'seasons.guide.closeAndStart' : 'seasons.guide.start')
      }
      actions={nextSeason ? [seasonAction] : [seasonAction, startAction]}
      testID="season-guide"
    />
  );
}

/** Names the next step whenever a visit cannot be logged for today. */
export function SeasonGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const season = useAppSelector(selectCurrentSeason);
  const phase = useAppSelector((state) => season && selectSeasonPhase(state, season));
  if (phase === 'running') return null;
  if (season && phase) return <InactiveSeasonBanner season={season} phase={phase} />;
  return (
    <Banner
      icon="flag"
      title={t('seasons.empty.title')}
      message={t('seasons.empty.message')}
      actions={[{ label: t('seasons.start'), onPress: () => navigation.navigate('SeasonCreate') }]}
      testID="season-guide"
    />
  );
}
