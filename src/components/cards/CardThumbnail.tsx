import { View } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import type { CardDraft } from '../../domain/cards/cardDraft';
import type { Season } from '../../domain/records';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useIsFirstFramePainted } from '../../hooks/useIsFirstFramePainted';
import { Row } from '../ui/Layout';
import { LockIcon } from '../ui/LockIcon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CardCanvas } from './CardCanvas';

const THUMBNAIL_SIZE = 56;
/** Platforms round tiny font sizes, so the card is laid out larger and scaled down. */
const LAYOUT_SIZE = 240;

interface CardThumbnailProps extends Omit<CardDraft, 'format'> {
  season: Season;
  label: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
  testID: string;
}

export function CardThumbnail({
  label,
  isSelected,
  isLocked,
  onPress,
  testID,
  ...canvasProps
}: CardThumbnailProps) {
  const styles = useStyles();
  const isFirstFramePainted = useIsFirstFramePainted();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
      testID={testID}
    >
      <View aria-hidden style={[styles.ring, isSelected && styles.selected]}>
        <View style={styles.frame}>
          <View style={styles.scaled}>
            {isFirstFramePainted && (
              <CardCanvas {...canvasProps} format="square" width={LAYOUT_SIZE} />
            )}
          </View>
        </View>
      </View>
      <Row gap="xxs">
        <Text variant="footnoteStrong" color={isSelected ? 'primaryText' : 'textMuted'}>
          {label}
        </Text>
        {isLocked && <LockIcon />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: { alignItems: 'center', gap: spacing.xxs },
  ring: { padding: 2, borderRadius: radii.field, borderWidth: 2, borderColor: colors.background },
  selected: { borderColor: colors.primaryText },
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  scaled: {
    width: LAYOUT_SIZE,
    height: LAYOUT_SIZE,
    transformOrigin: 'top left',
    transform: [{ scale: THUMBNAIL_SIZE / LAYOUT_SIZE }],
  },
}));
