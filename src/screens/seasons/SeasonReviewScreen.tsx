import { RenewalCheckCard } from '../../components/insights/RenewalCheckCard';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { ReviewHighlights } from '../../components/seasons/ReviewHighlights';
import { ReviewProfiles } from '../../components/seasons/ReviewProfiles';
import { ReviewSummary } from '../../components/seasons/ReviewSummary';
import { Button } from '../../components/ui/Button';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectSuccessorSeason } from '../../store/seasons/seasonPhaseSelectors';
import { selectLedger, selectSavings } from '../../store/selectors/ledgerSelectors';
import { selectSeasonById } from '../../store/selectors/seasonSelectors';

export function SeasonReviewScreen({ navigation, route }: RootScreenProps<'SeasonReview'>) {
  const { t } = useTranslation();
  const { seasonId } = route.params;
  const season = useAppSelector((state) => selectSeasonById(state, seasonId));
  const successor = useAppSelector((state) => season && selectSuccessorSeason(state, season));
  const ledger = useAppSelector((state) => selectLedger(state, seasonId));
  const savings = useAppSelector((state) => selectSavings(state, seasonId));
  if (!season) return <MissingRecordScreen kind="season" />;

  return (
    <Screen
      title={t('seasons.review.title')}
      footer={
        <>
          <Button
            label={t('seasons.createCard')}
            icon="image"
            onPress={() => navigation.navigate('SeasonCard', { seasonId })}
            testID="review-create-card"
          />
          {season.status === 'closed' && !successor && (
            <Button
              variant="plain"
              isCompact
              label={t('seasons.startNext')}
              onPress={() => navigation.replace('SeasonCreate')}
              testID="review-start-next"
            />
          )}
        </>
      }
      testID="season-review"
    >
      <ReviewSummary
        season={season}
        savings={savings}
        destinationCount={ledger.byDestinationId.size}
      />
      <ReviewHighlights
        ledger={ledger}
        startDate={season.startDate}
        breakEvenDate={savings.breakEvenDate}
      />
      <DeferredContent>
        <ReviewProfiles seasonId={seasonId} />
        <RenewalCheckCard seasonId={seasonId} />
      </DeferredContent>
    </Screen>
  );
}
