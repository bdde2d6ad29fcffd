import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoMonth } from '../../domain/isoDate';
import { useFormatters } from '../../hooks/useFormatters';
import { Text } from '../ui/Text';
import { AXIS_FONT_SIZE } from './useChartAxes';

const MONTH_LABEL_WIDTH = 32;

interface ChartFrameProps {
  /** The text alternative of the chart. */
  label: string;
  /** Spread evenly over `axes.width`. */
  months: readonly { month: IsoMonth }[];
  axes: { width: number; yAxisLabelWidth: number };
  /** Horizontal shift of each label from the centre of its month. */
  labelOffset?: number;
  children: ReactNode;
  testID: string;
}

/** Adds the month axis, because gifted-charts clips each label to the width of one data point. */
export function ChartFrame({
  label,
  months,
  axes,
  labelOffset = 0,
  children,
  testID,
}: ChartFrameProps) {
  const { formatMonth } = useFormatters();
  const monthWidth = axes.width / months.length;
  const labelStride = Math.ceil(MONTH_LABEL_WIDTH / monthWidth);
  const firstLabelLeft = axes.yAxisLabelWidth + labelOffset + (monthWidth - MONTH_LABEL_WIDTH) / 2;
  return (
    <View accessible role="img" aria-label={label} testID={testID}>
      <View style={styles.plot}>{children}</View>
      <View style={styles.monthAxis}>
        {months.map(
          ({ month }, index) =>
            index % labelStride === 0 && (
              <Text
                key={month}
                variant="footnote"
                color="textMuted"
                align="center"
                allowFontScaling={false}
                style={[
                  styles.monthLabel,
                  {
                    left: firstLabelLeft + index * monthWidth,
                  },
                ]}
              >
                {formatMonth(month, 'shortMonth')}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none', overflow: 'hidden' },
  monthAxis: { height: 18 },
  monthLabel: { position: 'absolute', width: MONTH_LABEL_WIDTH, fontSize: AXIS_FONT_SIZE },
});
