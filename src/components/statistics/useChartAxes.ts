import { useTheme } from 'styled-components/native/core';

import { fontFamilies, spacing } from '../../config/tokens';
import { calculateAxisScale } from '../../domain/statistics/chartSeries';

export const AXIS_FONT_SIZE = 11;
const AXIS_CHARACTER_WIDTH = 7;
/** The padding and border of a `Card`, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.md + 1);

/** Returns the gifted-charts props for a chart that fills a card, with a value axis from 0. */
export function useChartAxes(
  cardWidth: number,
  maximumValue: number,
  formatValue: (value: number) => string,
) {
  const { colors } = useTheme();
  const { stepValue, stepCount } = calculateAxisScale(maximumValue);
  const maxValue = stepValue * stepCount;
  const yAxisLabelWidth = formatValue(maxValue).length * AXIS_CHARACTER_WIDTH + spacing.xs;
  return {
    width: cardWidth - HORIZONTAL_INSET - yAxisLabelWidth,
    maxValue,
    noOfSections: stepCount,
    yAxisLabelWidth,
    yAxisLabelTexts: Array.from({ length: stepCount + 1 }, (_, index) =>
      formatValue(index * stepValue),
    ),
    yAxisTextStyle: {
      color: colors.textMuted,
      fontFamily: fontFamilies.regular,
      fontSize: AXIS_FONT_SIZE,
    },
    yAxisLabelContainerStyle: { justifyContent: 'flex-end', paddingRight: spacing.xxs } as const,
    yAxisThickness: 0,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    rulesColor: colors.border,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
    // The library runs its animation timers even without `isAnimated`.
    animationDuration: 0,
    allowFontScaling: false,
  };
}
