import { useMemo } from 'react';

import { compareNames } from '../../domain/ordering';
import type { CsvImportPlan } from '../../domain/transfer/csvImportPlan';
import type { CsvChoices, NameTarget } from '../../domain/transfer/csvTypes';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDestinationsById } from '../../store/selectors/destinationSelectors';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { NameAssignmentSection } from './NameAssignmentSection';

interface CsvChoiceSectionsProps {
  plan: CsvImportPlan;
  choices: CsvChoices;
  onChange: (choices: CsvChoices) => void;
}

/** Everything that the import matches inexactly or creates. */
export function CsvChoiceSections({ plan, choices, onChange }: CsvChoiceSectionsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const profiles = useAppSelector(selectProfiles);
  const destinationsById = useAppSelector(selectDestinationsById);
  const destinations = useMemo(
    () => [...destinationsById.values()].sort((left, right) => compareNames(left.name, right.name)),
    [destinationsById],
  );

  const createTargetHandler =
    (field: 'profileTargets' | 'destinationTargets') => (key: string, target: NameTarget) =>
      onChange({ ...choices, [field]: new Map(choices[field]).set(key, target) });

  function setSeasonIncluded(startDate: string, isIncluded: boolean): void {
    const otherDates = choices.excludedSeasonStartDates.filter((date) => date !== startDate);
    onChange({
      ...choices,
      excludedSeasonStartDates: isIncluded ? otherDates : [...otherDates, startDate],
    });
  }

  return (
    <>
      <NameAssignmentSection
        kind="profiles"
        assignments={plan.profileAssignments}
        candidates={profiles}
        onChange={createTargetHandler('profileTargets')}
      />
      <NameAssignmentSection
        kind="destinations"
        assignments={plan.destinationAssignments}
        candidates={destinations}
        onChange={createTargetHandler('destinationTargets')}
      />
      {plan.missingSeasons.length > 0 && (
        <Section title={t('data.csv.seasons.title')} subtitle={t('data.csv.seasons.hint')}>
          <ListGroup>
            {plan.missingSeasons.map(({ label, startDate, endDate }) => (
              <SwitchRow
                key={startDate}
                title={t('data.csv.seasons.create', { label })}
                subtitle={`${formatDate(startDate)} – ${formatDate(endDate)}`}
                value={!choices.excludedSeasonStartDates.includes(startDate)}
                onChange={(isIncluded) => setSeasonIncluded(startDate, isIncluded)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
