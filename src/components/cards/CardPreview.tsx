import { useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/tokens';
import {
  CARD_HEIGHT_PIXELS,
  CARD_WIDTH_PIXELS,
  type CardDraft,
} from '../../domain/cards/cardDraft';
import type { Season } from '../../domain/records';
import { createStyleHook } from '../../hooks/createStyleHook';
import { CardCanvas } from './CardCanvas';

/** Header and footer, in points. */
const RESERVED_HEIGHT = 220;
const HEIGHT_SHARE = 0.56;

/** Has the same height in both formats, so the controls below it never move. */
export function CardPreview({ season, draft }: { season: Season; draft: CardDraft }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const height = (window.height - RESERVED_HEIGHT) * HEIGHT_SHARE;
  const width = Math.min(
    (height * CARD_WIDTH_PIXELS) / CARD_HEIGHT_PIXELS[draft.format],
    window.width - 2 * sizes.screenMargin,
  );
  return (
    <View style={[styles.stage, { height: height + 2 * spacing.sm }]}>
      <View style={styles.card} testID="card-preview">
        <CardCanvas season={season} {...draft} width={width} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stage: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.field },
  card: { borderRadius: radii.field, overflow: 'hidden', boxShadow: `0 4px 14px ${colors.shadow}` },
}));
