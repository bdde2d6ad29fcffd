import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import type { Coordinates } from '../../domain/destinations';
import type { Category } from '../../domain/enums';
import { MAP_ZOOM } from '../../domain/explore/mapCamera';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { MapSurface } from './MapSurface';

/** The title, the instruction and the button need this much of the window. */
const RESERVED_HEIGHT = 340;

interface PositionSheetProps {
  initialPosition: Coordinates | null;
  category: Category;
  onConfirm: (position: Coordinates | null) => void;
  onClose: () => void;
}

export function PositionSheet({
  initialPosition,
  category,
  onConfirm,
  onClose,
}: PositionSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { height } = useWindowDimensions();
  const [position, setPosition] = useState(initialPosition);
  const pins = useMemo(
    () => (position ? [{ id: 'draft', name: '', category, position, isVisited: false }] : []),
    [category, position],
  );
  function handleLoadError() {
    onClose();
    showToast({ tone: 'error', message: t('map.position.failed') });
  }
  function confirmPosition() {
    onConfirm(position);
    onClose();
  }
  return (
    <Sheet
      title={t('map.position.choose')}
      onClose={onClose}
      // In the footer, the map does not compete with the sheet's scroll view for gestures.
      footer={
        <>
          <View style={[styles.map, { height: Math.min(height / 2, height - RESERVED_HEIGHT) }]}>
            <MapSurface
              pins={pins}
              initialCamera={
                initialPosition ? { center: initialPosition, zoom: MAP_ZOOM.street } : undefined
              }
              bottomInset={spacing.xs}
              onPressMap={setPosition}
              onLoadError={handleLoadError}
            />
          </View>
          <Button
            label={t('map.position.confirm')}
            disabled={!position}
            onPress={confirmPosition}
          />
        </>
      }
    >
      <Text variant="caption" color="textMuted">
        {t('map.position.instruction')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden', borderRadius: radii.button } });
