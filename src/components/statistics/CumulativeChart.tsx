import { LineChart, type DataSet } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native/core';

import {
  calculateProjectedCents,
  type Projection,
  type ProjectionScenario,
} from '../../domain/insights/projection';
import { subtractYear } from '../../domain/insights/seasonComparison';
import type { IsoDate } from '../../domain/isoDate';
import type { Ledger } from '../../domain/ledger';
import { buildCumulativeSeries, type CumulativePoint } from '../../domain/statistics/chartSeries';
import { splitIntoMonths } from '../../domain/statistics/monthRanges';
import { sumTotalsUntil } from '../../domain/statistics/sumTotals';
import { useBreakEvenText } from '../../hooks/useBreakEvenText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { ChartFrame } from './ChartFrame';
import { ChartLegend, type LegendItem } from './ChartLegend';
import type { ChartScope } from './statisticsScope';
import { useChartAxes } from './useChartAxes';

const CHART_HEIGHT = 180;
const MARKER_RADIUS = 6;
const RANGE_OPACITY = 0.2;
/** Keeps the axis steps at whole euros. */
const MIN_AXIS_CENTS = 500;

interface CumulativeChartProps extends ChartScope {
  today: IsoDate;
  projection: Projection | undefined;
  previousLedger: Ledger | undefined;
}

export function CumulativeChart({
  season,
  ledger,
  profileId,
  savings,
  today,
  projection,
  previousLedger,
  cardWidth,
}: CumulativeChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatDate } = useFormatters();
  const getBreakEvenText = useBreakEvenText();
  const { breakEvenDate, passPriceCents } = savings;

  const points = buildCumulativeSeries(ledger, season, [today, breakEvenDate ?? today], profileId);
  const todayIndex = Math.max(
    1,
    points.findLastIndex(({ date }) => date <= today),
  );
  const getProjectedCents = (
    { date, savedAmountCents }: CumulativePoint,
    scenario: ProjectionScenario,
  ) => savedAmountCents + (projection ? calculateProjectedCents(projection, scenario, date) : 0);
  const ranges = points.map((point) => ({
    lower: getProjectedCents(point, 'low'),
    upper: getProjectedCents(point, 'high'),
  }));
  const previousAmounts =
    previousLedger &&
    points.map(
      ({ date }) => sumTotalsUntil(previousLedger, subtractYear(date), profileId).savedAmountCents,
    );
  const axes = useChartAxes(
    cardWidth,
    Math.max(
      MIN_AXIS_CENTS,
      passPriceCents,
      ...ranges.map(({ upper }) => upper),
      ...(previousAmounts ?? []),
    ),
    formatAmount,
  );

  const getOffsetX = (index: number) =>
    (points[index]?.positionRatio ?? 1) * (axes.width - 2 * MARKER_RADIUS);
  const createData = (values: number[]) =>
    values.map((value, index) => ({
      value,
      spacing: getOffsetX(index + 1) - getOffsetX(index),
      hideDataPoint: points[index]?.date !== breakEvenDate,
    }));

  const lines: (DataSet & LegendItem)[] = [
    {
      label: t('statistics.legendSaved'),
      data: createData(points.map((point) => point.savedAmountCents)),
      endIndex: todayIndex,
      color: colors.primaryText,
      thickness: 3,
      areaChart: true,
      hideDataPoints: false,
      zIndex: 2,
    },
  ];
  if (projection)
    lines.push({
      label: t('statistics.legendProjection'),
      data: createData(points.map((point) => getProjectedCents(point, 'expected'))),
      startIndex: todayIndex,
      color: colors.primaryText,
      thickness: 2,
      strokeDashArray: [5, 4],
    });
  if (previousAmounts)
    lines.push({
      label: t('statistics.legendPrevious'),
      data: createData(previousAmounts),
      color: colors.textMuted,
      thickness: 1,
    });
  if (passPriceCents > 0)
    lines.push({
      label: t('statistics.passPrice'),
      data: createData(points.map(() => passPriceCents)),
      color: colors.accent,
      thickness: 2,
    });
  const marker = {
    label: getBreakEvenText(savings),
    color: colors.success,
    thickness: 2 * MARKER_RADIUS,
    isPoint: true,
  };

  return (
    <>
      <ChartFrame
        label={t('statistics.cumulativeSummary', {
          saved: formatAmount(savings.savedAmountCents),
          date: formatDate(points[todayIndex]?.date ?? today),
          status: getBreakEvenText(savings),
        })}
        months={splitIntoMonths(season)}
        axes={axes}
        testID="statistics-cumulative-chart"
      >
        <LineChart
          // After a data change, gifted-charts can pass NaN coordinates to the native SVG view.
          key={JSON.stringify(lines)}
          {...axes}
          height={CHART_HEIGHT}
          dataSet={lines}
          initialSpacing={MARKER_RADIUS}
          // The area is clipped at `endIndex * spacing`, whatever the spacing of the single points.
          spacing={getOffsetX(todayIndex) / todayIndex}
          hideDataPoints
          dataPointsColor={marker.color}
          dataPointsRadius={MARKER_RADIUS}
          startFillColor={colors.primary}
          endFillColor={colors.primary}
          startOpacity={0.45}
          endOpacity={0.04}
          spreadAreaData={projection && ranges}
          spreadAreaColor={colors.primary}
          // The range is drawn once per line.
          spreadAreaOpacity={RANGE_OPACITY / lines.length}
        />
      </ChartFrame>
      <ChartLegend items={breakEvenDate ? [...lines, marker] : lines} />
    </>
  );
}
