import { useState } from 'react';
import type { View } from 'react-native';

import {
  CARD_HEIGHT_PIXELS,
  CARD_WIDTH_PIXELS,
  COLLAGE_TEMPLATE,
  getCardFileName,
  normalizeDraft,
  type CardDraft,
} from '../../domain/cards/cardDraft';
import type { Season } from '../../domain/records';
import { saveSeasonCard } from '../../store/cards/seasonCards';
import { useAppDispatch } from '../storeHooks';
import { useAsyncHandler } from '../useAsyncHandler';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useServices';
import { useTranslation } from '../useTranslation';

export type ExportTarget = 'library' | 'shareSheet';

export interface ExportJob {
  target: ExportTarget;
  season: Season;
  draft: CardDraft;
  /** Receives the view once it is ready for capture, or null when a photo failed to load. */
  onRendered: (view: View | null) => void;
}

interface CardExport {
  /** Render a `CardExportStage` for it while it is set. */
  job: ExportJob | null;
  /** Saves the card as a record, then sends its image to `target`. */
  exportCard: (target: ExportTarget) => void;
}

export function useCardExport(season: Season, draft: CardDraft): CardExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { imageExporter } = useServices();
  const { showToast } = useFeedback();
  const [job, setJob] = useState<ExportJob | null>(null);

  async function runExport(target: ExportTarget): Promise<void> {
    if (draft.template === COLLAGE_TEMPLATE && draft.photoIds.length === 0)
      return showToast({ tone: 'error', message: t('cards.photoRequired') });
    await dispatch(saveSeasonCard(season.id, draft));
    const view = await new Promise<View | null>((onRendered) =>
      setJob({ target, season, draft: normalizeDraft(draft), onRendered }),
    );
    if (!view) return showToast({ tone: 'error', message: t('cards.photoFailed') });

    const request = {
      view,
      widthPixels: CARD_WIDTH_PIXELS,
      heightPixels: CARD_HEIGHT_PIXELS[draft.format],
      fileName: getCardFileName(season.label, draft.format),
    };
    if (target === 'shareSheet') return imageExporter.shareImage(request);
    const result = await imageExporter.saveImage(request);
    showToast(
      result === 'saved'
        ? { message: t('cards.imageSaved') }
        : { tone: 'error', message: t('cards.libraryDenied') },
    );
  }

  const exportCard = useAsyncHandler((target: ExportTarget) =>
    runExport(target).finally(() => setJob(null)),
  );
  return { job, exportCard };
}
