import { useMemo, useState } from 'react';

import { COLLAGE_TEMPLATE, type CardDraft } from '../../domain/cards/cardDraft';
import type { Memory } from '../../domain/memories/memories';
import type { Season } from '../../domain/records';
import { containsDate } from '../../domain/seasons';
import { selectStoredMemories } from '../../store/memories/memorySelectors';
import { useMissingPhotoIds } from '../memories/useMissingPhotoIds';
import { useAppSelector } from '../storeHooks';

const DEFAULT_PHOTO_COUNT = 3;

interface CardDraftState {
  /** Refers only to photos on this device; until the user chooses, to the season's newest. */
  draft: CardDraft;
  seasonMemories: Memory[];
  updateDraft: (update: Partial<CardDraft>) => void;
  loadDraft: (card: CardDraft) => void;
}

const getChosenPhotoIds = ({ template, photoIds }: CardDraft) =>
  template === COLLAGE_TEMPLATE ? photoIds : undefined;

/** Keeps template, format and figures across seasons, and one choice of photos per season. */
export function useCardDraft(season: Season, initialDraft: CardDraft): CardDraftState {
  const [choices, setChoices] = useState(initialDraft);
  const [photoIdsBySeasonId, setPhotoIdsBySeasonId] = useState({
    [season.id]: getChosenPhotoIds(initialDraft),
  });
  const missingPhotoIds = useMissingPhotoIds();
  const memories = useAppSelector((state) => selectStoredMemories(state, missingPhotoIds));
  const seasonMemories = useMemo(
    () => memories.filter(({ date }) => containsDate(season, date)),
    [memories, season],
  );
  const chosenPhotoIds = photoIdsBySeasonId[season.id];
  const photoIds = useMemo(
    () =>
      chosenPhotoIds?.filter((photoId) => !missingPhotoIds.has(photoId)) ??
      seasonMemories.slice(0, DEFAULT_PHOTO_COUNT).map(({ photoId }) => photoId),
    [chosenPhotoIds, seasonMemories, missingPhotoIds],
  );

  function updateDraft({ photoIds: nextPhotoIds, ...update }: Partial<CardDraft>) {
    setChoices((current) => ({ ...current, ...update }));
    if (nextPhotoIds)
      setPhotoIdsBySeasonId((current) => ({ ...current, [season.id]: nextPhotoIds }));
  }

  return {
    draft: {
      template: choices.template,
      format: choices.format,
      figures: choices.figures,
      photoIds,
    },
    seasonMemories,
    updateDraft,
    loadDraft: (card) => updateDraft({ ...card, photoIds: getChosenPhotoIds(card) }),
  };
}
