import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { HeroIllustration } from './HeroIllustration';

/** The design's illustration as a card. Its children use the `onHero` colour. */
export function HeroPanel({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...props}>
      <HeroIllustration />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ heroGradient }) => ({
  panel: {
    minHeight: 200,
    justifyContent: 'space-between',
    gap: spacing.xxxl,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: heroGradient[0],
  },
}));
