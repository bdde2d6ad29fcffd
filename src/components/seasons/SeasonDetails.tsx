import { useNavigation } from '@react-navigation/native';

import type { Season } from '../../domain/records';
import { areRangesOverlapping } from '../../domain/seasons';
import { useSeasonOperations } from '../../hooks/seasons/useSeasonOperations';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasons } from '../../store/selectors/seasonSelectors';
import { ProfilePassRow } from '../profiles/ProfilePassRow';
import { Banner } from '../ui/Banner';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SeasonHero } from './SeasonHero';

export function SeasonDetails({ season, onDelete }: { season: Season; onDelete?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestClose, requestReopen, requestDeletion } = useSeasonOperations(season);
  const seasonId = season.id;
  const profiles = useAppSelector(selectProfiles);
  const hasVisits = useAppSelector((state) => selectLedger(state, seasonId).days.length > 0);
  const otherSeasons = useAppSelector(selectSeasons).filter(({ id }) => id !== seasonId);
  const overlappingSeason = otherSeasons.find((other) => areRangesOverlapping(other, season));
  const isOpen = season.status === 'active';
  const hasStarted = season.startDate <= useAppSelector(selectToday);
  const openEditor = () => navigation.navigate('SeasonEdit', { seasonId });
  return (
    <>
      <SeasonHero season={season} />
      {overlappingSeason && (
        <Banner tone="warning" message={t('seasons.overlap', { label: overlappingSeason.label })} />
      )}
      <ListGroup>
        {isOpen && (
          <ListRow
            icon="create-outline"
            title={t('seasons.edit')}
            onPress={openEditor}
            testID="season-edit"
          />
        )}
        {hasStarted && (
          <ListRow
            icon="trophy-outline"
            title={t('seasons.review.title')}
            onPress={() => navigation.navigate('SeasonReview', { seasonId })}
            testID="season-open-review"
          />
        )}
        {hasStarted && (
          <ListRow
            icon="image-outline"
            title={t('seasons.createCard')}
            onPress={() => navigation.navigate('SeasonCard', { seasonId })}
          />
        )}
        {isOpen && hasStarted && (
          <ListRow
            icon="archive-outline"
            title={t('seasons.close.action')}
            onPress={requestClose}
            testID="season-close"
          />
        )}
        {!isOpen && (
          <ListRow
            icon="lock-open-outline"
            title={t('seasons.reopen.action')}
            onPress={requestReopen}
            testID="season-reopen"
          />
        )}
        {isOpen && !hasVisits && otherSeasons.length > 0 && (
          <ListRow
            icon="trash-outline"
            title={t('seasons.delete.action')}
            isDestructive
            onPress={() => requestDeletion(onDelete)}
          />
        )}
      </ListGroup>
      <Section title={t('seasons.passes')}>
        <ListGroup>
          {profiles.map((profile) => (
            <ProfilePassRow
              key={profile.id}
              profile={profile}
              seasonId={seasonId}
              onPress={isOpen ? openEditor : undefined}
              testID="season-pass-row"
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
