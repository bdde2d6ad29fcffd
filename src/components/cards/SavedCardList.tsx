import { areDraftsEqual, type CardDraft } from '../../domain/cards/cardDraft';
import { createDeleteChange } from '../../domain/recordChanges';
import type { Season, SeasonCard } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectSeasonCards } from '../../store/cards/seasonCards';
import { commitChanges } from '../../store/records/recordThunks';
import { HorizontalScroller } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { CardThumbnail } from './CardThumbnail';

interface SavedCardListProps {
  season: Season;
  draft: CardDraft;
  onOpen: (card: SeasonCard) => void;
}

export function SavedCardList({ season, draft, onOpen }: SavedCardListProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const cards = useAppSelector(selectSeasonCards).filter(({ seasonId }) => seasonId === season.id);
  const deleteCard = useAsyncHandler(async (card: SeasonCard) =>
    showUndoToast(t('cards.deleted'), await dispatch(commitChanges([createDeleteChange(card)]))),
  );
  if (cards.length === 0) return null;
  return (
    <Section title={t('cards.savedCards')}>
      <HorizontalScroller>
        {cards.map((card) => (
          <Column key={card.id} gap="none">
            <CardThumbnail
              season={season}
              template={card.template}
              figures={card.figures}
              photoIds={card.photoIds}
              label={t(`cards.formats.${card.format}`)}
              isSelected={areDraftsEqual(card, draft)}
              onPress={() => onOpen(card)}
              testID="saved-card"
            />
            <IconButton
              icon="trash-outline"
              variant="plain"
              color="textMuted"
              label={t('cards.delete')}
              onPress={() => deleteCard(card)}
              testID="saved-card-delete"
            />
          </Column>
        ))}
      </HorizontalScroller>
    </Section>
  );
}
