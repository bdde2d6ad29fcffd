import { useTheme } from 'styled-components/native/core';

import { countDaysBetween } from '../../domain/isoDate';
import type { Season } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectSeasonPhase } from '../../store/seasons/seasonPhaseSelectors';
import { HeroPanel } from '../designs/HeroPanel';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function SeasonHero({ season }: { season: Season }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const phase = useAppSelector((state) => selectSeasonPhase(state, season));
  const { label, startDate, endDate } = season;
  return (
    <HeroPanel
      footer={
        <Column gap="xs">
          {phase === 'running' && (
            <ProgressBar
              ratio={
                countDaysBetween(startDate, today) / (countDaysBetween(startDate, endDate) + 1)
              }
              label={t('seasons.progress')}
              fillColor={colors.onHero}
              trackColor={`${colors.onHero}38`}
            />
          )}
          <Text variant="bodyStrong" color="onHero" testID="season-status">
            {phase === 'running'
              ? t('seasons.daysLeft', { count: countDaysBetween(today, endDate) + 1 })
              : t(`seasons.phase.${phase}`)}
          </Text>
        </Column>
      }
    >
      <Text variant="title" color="onHero">
        {label}
      </Text>
      <Text variant="captionStrong" color="onHero">
        {formatDate(startDate)} – {formatDate(endDate)}
      </Text>
    </HeroPanel>
  );
}
