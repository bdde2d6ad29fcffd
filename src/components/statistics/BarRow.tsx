import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '../../config/tokens';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface BarRowProps {
  leading: ReactNode;
  label: string;
  valueText: string;
  detailText?: string;
  /** Length of the bar, from 0 to 1. */
  ratio: number;
  barColor: string;
  testID?: string;
}

/** One row of a horizontal bar chart. The texts carry its whole content. */
export function BarRow({
  leading,
  label,
  valueText,
  detailText,
  ratio,
  barColor,
  testID,
}: BarRowProps) {
  const styles = useStyles();
  return (
    <Row accessible testID={testID}>
      {leading}
      <Column fill gap="xxs">
        <Row wrap gap="xxs" justify="space-between">
          <Text variant="captionStrong" style={styles.label}>
            {label}
          </Text>
          <Text variant="captionStrong">{valueText}</Text>
        </Row>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: barColor }]} />
        </View>
        {detailText !== undefined && (
          <Text variant="footnote" color="textMuted">
            {detailText}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  label: { flexShrink: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.field },
  bar: { height: 8, borderRadius: radii.pill },
}));
