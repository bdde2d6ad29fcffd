import { useController, useFormContext, useFormState } from 'react-hook-form';

import type { SeasonCreateFormInput } from '../../domain/household/householdFormSchemas';
import { useTranslation } from '../../hooks/useTranslation';
import { FormTextField } from '../forms/FormTextField';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Selects what a new season copies from the season named `sourceLabel`. */
export function SeasonCopyFields({ sourceLabel }: { sourceLabel: string }) {
  const { t } = useTranslation();
  const { control, resetField } = useFormContext<SeasonCreateFormInput>();
  const { errors } = useFormState({ control, name: 'fareIncrease' });
  const { value: shouldCopyFares, onChange: setShouldCopyFares } = useController({
    control,
    name: 'shouldCopyFares',
  }).field;
  const { value: shouldCopyBonuses, onChange: setShouldCopyBonuses } = useController({
    control,
    name: 'shouldCopyBonuses',
  }).field;
  return (
    <Section
      title={t('seasons.copy.title', { label: sourceLabel })}
      subtitle={t('seasons.copy.subtitle')}
    >
      <ListGroup>
        <SwitchRow
          icon="gift-outline"
          title={t('seasons.copy.bonuses')}
          value={shouldCopyBonuses}
          onChange={setShouldCopyBonuses}
        />
        <SwitchRow
          icon="pricetags-outline"
          title={t('seasons.copy.fares')}
          value={shouldCopyFares}
          onChange={(value) => {
            resetField('fareIncrease');
            setShouldCopyFares(value);
          }}
        />
      </ListGroup>
      {shouldCopyFares && (
        <FormTextField
          control={control}
          name="fareIncrease"
          label={t('seasons.copy.increase')}
          hint={t('seasons.copy.increaseHint')}
          error={errors.fareIncrease && t('seasons.copy.increaseError')}
          placeholder="0"
          inputMode="decimal"
          testID="season-fare-increase"
        />
      )}
    </Section>
  );
}
