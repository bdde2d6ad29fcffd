import { useMemo } from 'react';

import type { SeasonCardFigure } from '../../domain/enums';
import type { Season } from '../../domain/records';
import { findBestMonth, listTopDestinations } from '../../domain/statistics/rankings';
import { selectLedger, selectSavings } from '../../store/selectors/ledgerSelectors';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { selectSeasonPasses } from '../../store/selectors/seasonSelectors';
import { useAppSelector } from '../storeHooks';
import { useDestinationLookup } from '../useDestinationLookup';
import { useFormatters } from '../useFormatters';
import { useTranslation } from '../useTranslation';

export interface FigureText {
  figure: SeasonCardFigure;
  value: string;
  label: string;
}

export interface CardContent {
  seasonTitle: string;
  headline: Omit<FigureText, 'figure'>;
  profileNames: string | undefined;
  details: FigureText[];
}

const HEADLINE_FIGURES: readonly SeasonCardFigure[] = [
  'savedAmount',
  'visitCount',
  'destinationCount',
  'roi',
];

/** Returns the figures that have a value in the season, in the order in which a card shows them. */
export function useFigureTexts(seasonId: string): FigureText[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getDestination = useDestinationLookup();
  const ledger = useAppSelector((state) => selectLedger(state, seasonId));
  const savings = useAppSelector((state) => selectSavings(state, seasonId));
  const passes = useAppSelector((state) => selectSeasonPasses(state, seasonId));
  const profiles = useAppSelector(selectProfiles);

  return useMemo(() => {
    const { savedAmountCents, visitCount, roiPercent, breakEvenDate } = savings;
    const destinationCount = ledger.byDestinationId.size;
    const bestMonth = findBestMonth(ledger);
    const [topDestination] = listTopDestinations(ledger, 1);
    const participants = profiles.filter(
      ({ id }) => ledger.byProfileId.has(id) || passes.some(({ profileId }) => profileId === id),
    );
    const createText = (
      figure: SeasonCardFigure,
      value: string | null | undefined,
      label: string = t(`cards.figures.${figure}`),
    ) => (value ? [{ figure, value, label }] : []);
    return [
      createText('savedAmount', formatters.formatAmount(savedAmountCents)),
      createText(
        'visitCount',
        formatters.formatNumber(visitCount),
        t('cards.visitLabel', { count: visitCount }),
      ),
      createText(
        'destinationCount',
        formatters.formatNumber(destinationCount),
        t('cards.destinationLabel', { count: destinationCount }),
      ),
      createText('roi', roiPercent === null ? null : formatters.formatSignedPercent(roiPercent)),
      createText('breakEvenDate', breakEvenDate && formatters.formatDate(breakEvenDate)),
      createText('bestMonth', bestMonth && formatters.formatMonth(bestMonth.month, 'month')),
      createText(
        'topDestination',
        topDestination && getDestination(topDestination.destinationId).name,
      ),
      createText('profileNames', participants.map(({ name }) => name).join(' · ')),
    ].flat();
  }, [formatters, getDestination, ledger, passes, profiles, savings, t]);
}

/** Returns every text of a card. Nothing outside `figures` reaches a template. */
export function useCardContent(season: Season, figures: readonly SeasonCardFigure[]): CardContent {
  const { t } = useTranslation();
  const texts = useFigureTexts(season.id).filter(({ figure }) => figures.includes(figure));
  const headline = texts.find(({ figure }) => HEADLINE_FIGURES.includes(figure));
  const names = texts.find(({ figure }) => figure === 'profileNames');
  return {
    seasonTitle: t('common.season', { label: season.label }),
    headline: headline ?? { value: season.label, label: t('cards.motto') },
    profileNames: names?.value,
    details: texts.filter((text) => text !== headline && text !== names),
  };
}
