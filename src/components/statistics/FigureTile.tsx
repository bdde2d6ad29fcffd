import type { ColorToken } from '../../config/theme';
import { radii, spacing } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useExplanation } from '../../hooks/statistics/useExplanation';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface FigureTileProps {
  label: string;
  valueText: string;
  /** Shown on tap. */
  explanation: string;
  color?: ColorToken;
  testID?: string;
}

/** A labelled figure that shares a wrapping row with other tiles. */
export function FigureTile({ label, valueText, explanation, color, testID }: FigureTileProps) {
  const styles = useStyles();
  const showExplanation = useExplanation();
  return (
    <Touchable onPress={() => showExplanation(label, explanation)} style={styles.tile}>
      <Text variant="footnote" color="textMuted">
        {label}
      </Text>
      <Text variant="subheading" color={color} testID={testID}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
}));
