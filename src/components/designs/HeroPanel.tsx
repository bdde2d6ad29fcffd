import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { HeroIllustration } from './HeroIllustration';

/** Width to height of the part of a scene that lies below its highest peak. */
const LANDSCAPE_ASPECT_RATIO = 1.8;

/**
 * The design's illustration as a card, with `children` in the sky and `footer` on the foreground,
 * so that no text covers the bright peaks. Both use the `onHero` colour.
 */
export function HeroPanel({
  children,
  footer,
  style,
}: Pick<ViewProps, 'children' | 'style'> & { footer: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <HeroIllustration />
      <View style={styles.header}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ heroGradient }) => ({
  panel: {
    justifyContent: 'space-between',
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: heroGradient[0],
  },
  header: { padding: spacing.lg, paddingBottom: 0 },
  footer: {
    width: '100%',
    aspectRatio: LANDSCAPE_ASPECT_RATIO,
    justifyContent: 'flex-end',
    padding: spacing.lg,
  },
}));
