import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectHasSeasonEnded } from '../../store/insights/insightSelectors';
import type { StatisticsScope } from '../statistics/statisticsScope';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { RenewalLinkRow } from './RenewalLinkRow';

export function InsightLinks({ season, profileId }: StatisticsScope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSeasonEnded = useAppSelector((state) => selectHasSeasonEnded(state, season));
  return (
    <Section title={t('insights.links')}>
      <ListGroup>
        {!hasSeasonEnded && (
          <ListRow
            icon="ticket-outline"
            title={t('insights.entries.title')}
            subtitle={t('insights.entries.summary')}
            onPress={() => navigation.navigate('UnusedEntries', { seasonId: season.id, profileId })}
            testID="statistics-unused-entries"
          />
        )}
        <RenewalLinkRow seasonId={season.id} />
      </ListGroup>
    </Section>
  );
}
