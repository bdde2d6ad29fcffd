import { useNavigation } from '@react-navigation/native';

import { BreakEvenCelebration } from '../../components/cards/BreakEvenCelebration';
import { HeroCard } from '../../components/home/HeroCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HouseholdProgress } from '../../components/home/HouseholdProgress';
import { StorageNotice } from '../../components/home/StorageNotice';
import { TabPreloader } from '../../components/home/TabPreloader';
import { ProjectionLine } from '../../components/insights/ProjectionLine';
import { RenewalHint } from '../../components/insights/RenewalHint';
import { SuggestionSection } from '../../components/insights/SuggestionSection';
import { UnusedEntriesHint } from '../../components/insights/UnusedEntriesHint';
import { YearAgoCard } from '../../components/memories/YearAgoCard';
import { ProfileNotices } from '../../components/profiles/ProfileNotices';
import { SeasonGuide } from '../../components/seasons/SeasonGuide';
import { DailyTipCard } from '../../components/tips/DailyTipCard';
import { BackupHint } from '../../components/transfer/BackupHint';
import { NextTripSection } from '../../components/trips/NextTripSection';
import { Button } from '../../components/ui/Button';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { RepeatVisitSection } from '../../components/visits/RepeatVisitSection';
import { VisitNotices } from '../../components/visits/VisitNotices';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCurrentSeason } from '../../store/selectors/seasonSelectors';

/** Mounted after the first frame, and below the logging buttons so that those never shift. */
function SecondarySections({ seasonId }: { seasonId: string | undefined }) {
  return (
    <>
      <ProfileNotices />
      <VisitNotices />
      {seasonId !== undefined && (
        <>
          <BreakEvenCelebration seasonId={seasonId} />
          <HouseholdProgress seasonId={seasonId} />
          <UnusedEntriesHint seasonId={seasonId} />
        </>
      )}
      <RenewalHint />
      <DeferredContent>
        <NextTripSection />
        <SuggestionSection />
        <YearAgoCard />
        <DailyTipCard />
        <BackupHint />
        <TabPreloader />
      </DeferredContent>
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const season = useAppSelector(selectCurrentSeason);
  return (
    <Screen header={<HomeHeader season={season} />} testID="home-screen">
      <StorageNotice />
      <SeasonGuide />
      <Column>
        {season && (
          <>
            <HeroCard seasonId={season.id} />
            <ProjectionLine seasonId={season.id} />
          </>
        )}
        <Button
          label={t('home.addVisit')}
          icon="add"
          onPress={() => navigation.navigate('VisitCreate')}
          testID="home-add-visit"
        />
      </Column>
      <RepeatVisitSection />
      <DeferredContent>
        <SecondarySections seasonId={season?.id} />
      </DeferredContent>
    </Screen>
  );
}
