import { RenewalDestinations } from '../../components/insights/RenewalDestinations';
import { RenewalResults } from '../../components/insights/RenewalResults';
import { ProPromotionCard } from '../../components/pro/ProPromotionCard';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useRouteSeason } from '../../hooks/insights/useRouteSeason';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectHasSeasonEnded } from '../../store/insights/insightSelectors';
import { selectProUnlocked } from '../../store/pro/proState';
import { selectLedger } from '../../store/selectors/ledgerSelectors';

function RenewalCheck({ seasonId }: { seasonId: string | undefined }) {
  const { t } = useTranslation();
  const season = useRouteSeason(seasonId);
  const hasVisits = useAppSelector((state) => selectLedger(state, season?.id).visitCount > 0);
  const hasSeasonEnded = useAppSelector((state) => season && selectHasSeasonEnded(state, season));
  if (!season || !hasVisits)
    return (
      <EmptyState
        icon="calculator"
        title={t('statistics.emptyTitle')}
        message={t('insights.renewal.emptyMessage')}
      />
    );
  return (
    <>
      {!hasSeasonEnded && (
        <Banner message={t('insights.renewal.seasonRunning', { season: season.label })} />
      )}
      <RenewalResults season={season} />
      <RenewalDestinations seasonId={season.id} />
    </>
  );
}

export function RenewalCheckScreen({ route }: RootScreenProps<'RenewalCheck'>) {
  const { t } = useTranslation();
  const proUnlocked = useAppSelector(selectProUnlocked);
  return (
    <Screen title={t('insights.renewal.title')} testID="renewal-screen">
      {proUnlocked ? (
        <RenewalCheck seasonId={route.params?.seasonId} />
      ) : (
        <ProPromotionCard
          title={t('insights.renewal.question')}
          message={t('insights.renewal.summary')}
        />
      )}
    </Screen>
  );
}
