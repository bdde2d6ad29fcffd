import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from 'styled-components/native/core';

import { buildMonthlySeries } from '../../domain/statistics/chartSeries';
import { findBestMonth } from '../../domain/statistics/rankings';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import type { ChartScope } from './statisticsScope';
import { useChartAxes } from './useChartAxes';

const CHART_HEIGHT = 130;
const BAR_WIDTH_RATIO = 0.64;
const BAR_RADIUS = 5;

export function MonthlySection({ season, ledger, profileId, cardWidth }: ChartScope) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatMonth, formatNumber } = useFormatters();
  const months = buildMonthlySeries(ledger, season, profileId);
  const bestMonth = findBestMonth(ledger, profileId);
  const axes = useChartAxes(
    cardWidth,
    Math.max(...months.map(({ visitCount }) => visitCount)),
    formatNumber,
  );
  const monthWidth = axes.width / months.length;
  const barSpacing = monthWidth * (1 - BAR_WIDTH_RATIO);
  const summary = months
    .filter(({ visitCount }) => visitCount > 0)
    .map(
      ({ month, visitCount }) =>
        `${formatMonth(month)}: ${t('common.visitCount', { count: visitCount })}`,
    )
    .join(', ');
  return (
    <Section title={t('statistics.byMonth')}>
      <Card>
        <ChartFrame
          label={summary}
          months={months}
          axes={axes}
          labelOffset={-barSpacing / 2}
          testID="statistics-monthly-chart"
        >
          <BarChart
            key={summary}
            {...axes}
            height={CHART_HEIGHT}
            data={months.map(({ month, visitCount }) => ({
              value: visitCount,
              frontColor: month === bestMonth?.month ? colors.accent : colors.primary,
            }))}
            barWidth={monthWidth - barSpacing}
            spacing={barSpacing}
            initialSpacing={0}
            barBorderTopLeftRadius={BAR_RADIUS}
            barBorderTopRightRadius={BAR_RADIUS}
            disablePress
          />
        </ChartFrame>
        {bestMonth && (
          <ChartLegend
            items={[
              {
                label: t('statistics.bestMonth', {
                  month: formatMonth(bestMonth.month, 'month'),
                  amount: formatAmount(bestMonth.savedAmountCents),
                }),
                color: colors.accent,
                thickness: 2 * BAR_RADIUS,
                isPoint: true,
              },
            ]}
          />
        )}
      </Card>
    </Section>
  );
}
