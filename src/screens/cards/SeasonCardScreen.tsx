import { useState } from 'react';

import { CardEditor } from '../../components/cards/CardEditor';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { DEFAULT_CARD_DRAFT } from '../../domain/cards/cardDraft';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectSeasonCards } from '../../store/cards/seasonCards';
import { selectCurrentSeason, selectSeasonById } from '../../store/selectors/seasonSelectors';

export function SeasonCardScreen({ navigation, route: { params } }: RootScreenProps<'SeasonCard'>) {
  const { t } = useTranslation();
  const card = useAppSelector((state) =>
    selectSeasonCards(state).find(({ id }) => id === params?.cardId),
  );
  const [seasonId, setSeasonId] = useState(card?.seasonId ?? params?.seasonId);
  const season = useAppSelector((state) =>
    seasonId === undefined ? selectCurrentSeason(state) : selectSeasonById(state, seasonId),
  );
  if (season)
    return (
      <CardEditor
        season={season}
        initialDraft={card ?? DEFAULT_CARD_DRAFT}
        onSeasonChange={setSeasonId}
      />
    );
  return (
    <Screen title={t('cards.title')}>
      <EmptyState
        icon="sparkles-outline"
        title={t('cards.noSeasonTitle')}
        message={t('cards.noSeasonMessage')}
        action={{ label: t('home.seasons'), onPress: () => navigation.replace('Season') }}
      />
    </Screen>
  );
}
