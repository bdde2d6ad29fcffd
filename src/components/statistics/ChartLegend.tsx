import { StyleSheet, View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';

import { spacing } from '../../config/tokens';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const SWATCH_WIDTH = 20;
const SWATCH_HEIGHT = 12;

export interface LegendItem {
  label: string;
  color: string;
  thickness: number;
  strokeDashArray?: number[];
  /** Draws a dot with the diameter `thickness`. */
  isPoint?: boolean;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }) {
  return (
    <View style={styles.legend} testID="statistics-legend">
      {items.map(({ label, color, thickness, strokeDashArray, isPoint }) => (
        <Row key={label} gap="xxs" style={styles.item}>
          <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT} aria-hidden>
            {isPoint ? (
              <Circle cx="50%" cy="50%" r={thickness / 2} fill={color} />
            ) : (
              <Line
                x1={0}
                x2="100%"
                y1="50%"
                y2="50%"
                stroke={color}
                strokeWidth={thickness}
                strokeDasharray={strokeDashArray}
              />
            )}
          </Svg>
          <Text variant="footnote" color="textMuted" style={styles.item}>
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
});
