import { View } from 'react-native';

import { radii } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Row } from '../ui/Layout';

/** Decorative: the header's title states the step number. */
export function StepProgress({ stepNumber, stepCount }: { stepNumber: number; stepCount: number }) {
  const styles = useStyles();
  return (
    <Row gap="xxs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  segment: { width: 26, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
