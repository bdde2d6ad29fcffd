import { useState } from 'react';

import { getPeriod, type Destination } from '../../domain/destinations';
import type { ProductOption } from '../../domain/productOptions';
import type { Season } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectFareResetChanges } from '../../store/destinations/exploreSelectors';
import { commitChanges } from '../../store/records/recordThunks';
import { selectToday } from '../../store/runtimeSlice';
import { selectProductOptions } from '../../store/selectors/destinationSelectors';
import { HelpButton } from '../help/HelpButton';
import { SeasonChips } from '../seasons/SeasonChips';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FareRow } from './FareRow';
import { FareSheet } from './FareSheet';
import { OperatorLink } from './OperatorLink';

const SEASONAL_PERIODS = ['winter', 'summer'] as const;

interface FareSectionProps {
  destination: Destination;
  season: Season;
  onChangeSeason: (seasonId: string) => void;
}

export function FareSection({ destination, season, onChangeSeason }: FareSectionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const today = useAppSelector(selectToday);
  const options = useAppSelector((state) => selectProductOptions(state, season.id, destination.id));
  const resetChanges = useAppSelector((state) =>
    selectFareResetChanges(state, season.id, destination.id),
  );
  const listOptions = (period: string) =>
    options.filter((option) => option.period === 'all_year' || option.period === period);
  const [period, setPeriod] = useState(() => {
    const currentPeriod = getPeriod(today, destination);
    return (
      [currentPeriod, ...SEASONAL_PERIODS].find((value) => listOptions(value).length > 0) ??
      currentPeriod
    );
  });
  const [editor, setEditor] = useState<{ option?: ProductOption }>();
  const resetFares = useAsyncHandler(async () =>
    showUndoToast(t('destinations.fare.resetDone'), await dispatch(commitChanges(resetChanges))),
  );

  const isEditable = season.status === 'active';
  const hasSeasonalFares = options.some((option) => option.period !== 'all_year');
  const periodOptions = listOptions(period);
  const commonProduct = destination.category === 'lift' ? 'day_ticket' : 'single_entry';
  const hasCommonProduct = periodOptions.some(({ product }) => product === commonProduct);
  return (
    <Section
      title={t('destinations.fare.title')}
      subtitle={
        isEditable && periodOptions.length > 0 ? t('destinations.fare.editHint') : undefined
      }
      action={<HelpButton topic="fares" />}
    >
      <SeasonChips seasonId={season.id} onChange={onChangeSeason} />
      {!isEditable && (
        <Banner
          tone="neutral"
          icon="lock-closed"
          message={t('errors.rule.seasonClosed', { seasonLabel: season.label })}
        />
      )}
      {hasSeasonalFares && (
        <SegmentedControl
          label={t('destinations.fare.period')}
          value={period}
          options={SEASONAL_PERIODS.map((value) => ({ value, label: t(`common.period.${value}`) }))}
          onChange={setPeriod}
        />
      )}
      {periodOptions.length === 0 ? (
        <Banner tone="neutral" message={t('destinations.fare.empty')} />
      ) : (
        <ListGroup>
          {periodOptions.map((option) => (
            <FareRow
              key={option.key}
              option={option}
              onEdit={isEditable ? () => setEditor({ option }) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {isEditable && (
        <Button
          variant="outline"
          isCompact
          icon="add"
          label={t('destinations.fare.add')}
          onPress={() => setEditor({})}
          testID="fare-add"
        />
      )}
      {isEditable && resetChanges.length > 0 && (
        <Button
          variant="outline"
          isCompact
          icon="refresh"
          label={t('destinations.fare.reset')}
          onPress={resetFares}
          testID="fare-reset"
        />
      )}
      <OperatorLink options={periodOptions} />
      {editor && (
        <FareSheet
          scope={{ seasonId: season.id, destinationId: destination.id }}
          option={editor.option}
          initialProduct={hasCommonProduct ? 'custom' : commonProduct}
          initialPeriod={hasSeasonalFares ? period : 'all_year'}
          onSaved={(savedPeriod) => savedPeriod !== 'all_year' && setPeriod(savedPeriod)}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Section>
  );
}
