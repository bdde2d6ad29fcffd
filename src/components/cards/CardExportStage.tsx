import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_WIDTH_PIXELS } from '../../domain/cards/cardDraft';
import type { ExportJob } from '../../hooks/cards/useCardExport';
import { useServices } from '../../hooks/useServices';
import { CardCanvas } from './CardCanvas';

/** Lays the card out at its full resolution. Render it beneath an opaque sibling. */
export function CardExportStage({ job: { season, draft, onRendered } }: { job: ExportJob }) {
  const { imageExporter } = useServices();
  const canvasRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [pendingPhotoIds, setPendingPhotoIds] = useState(draft.photoIds);
  const isReady = isLaidOut && pendingPhotoIds.length === 0;

  const handlePhotoSettled = useCallback(
    (photoId: string, isLoaded: boolean) => {
      if (isLoaded) setPendingPhotoIds((photoIds) => photoIds.filter((id) => id !== photoId));
      else onRendered(null);
    },
    [onRendered],
  );

  useEffect(() => {
    if (!isReady) return;
    const frameId = requestAnimationFrame(() => onRendered(canvasRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [isReady, onRendered]);

  return (
    <View
      aria-hidden
      onLayout={() => setIsLaidOut(true)}
      style={[StyleSheet.absoluteFill, styles.stage]}
      testID="card-export-stage"
    >
      <CardCanvas
        ref={canvasRef}
        season={season}
        {...draft}
        width={CARD_WIDTH_PIXELS / imageExporter.getPixelRatio()}
        onPhotoSettled={handlePhotoSettled}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { overflow: 'hidden' } });
