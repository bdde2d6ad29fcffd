import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { SeasonCopyFields } from '../../components/seasons/SeasonCopyFields';
import { SeasonPassFields } from '../../components/seasons/SeasonPassFields';
import { SeasonSettingsFields } from '../../components/seasons/SeasonSettingsFields';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { seasonCreateFormSchema } from '../../domain/household/householdFormSchemas';
import { findSourceSeason, proposeSeason } from '../../domain/household/seasonProposal';
import { isoDateSchema } from '../../domain/recordSchemas';
import { useSeasonPassInputs } from '../../hooks/profiles/usePassInputFactory';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectToday } from '../../store/runtimeSlice';
import { startSeason } from '../../store/seasons/seasonThunks';
import { selectSeasons } from '../../store/selectors/seasonSelectors';

export function SeasonCreateScreen({ route }: RootScreenProps<'SeasonCreate'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  // The proposal and its source stay as they were when the form opened.
  const [seasons] = useState(useAppSelector(selectSeasons));
  const proposal = proposeSeason(seasons, today, isoDateSchema.safeParse(route.params?.date).data);
  const sourceSeason = findSourceSeason(seasons, proposal.startDate);
  const passes = useSeasonPassInputs(sourceSeason?.id);
  const form = useForm({
    resolver: zodResolver(seasonCreateFormSchema),
    defaultValues: {
      ...proposal,
      passes,
      shouldCopyFares: true,
      shouldCopyBonuses: true,
      fareIncrease: '',
    },
    mode: 'onChange',
  });
  const { submitForm, isSubmitting } = useFormSubmission(form, {
    saveValues: (values) => dispatch(startSeason(values, sourceSeason?.id)),
    successMessage: t('seasons.created'),
  });

  return (
    <Screen
      title={t('seasons.create')}
      footer={
        <Button
          label={t('seasons.start')}
          isLoading={isSubmitting}
          onPress={submitForm}
          testID="season-save"
        />
      }
    >
      <FormProvider {...form}>
        <SeasonSettingsFields />
        <SeasonPassFields
          subtitle={sourceSeason && t('seasons.copy.passes', { label: sourceSeason.label })}
        />
        {sourceSeason && <SeasonCopyFields sourceLabel={sourceSeason.label} />}
      </FormProvider>
    </Screen>
  );
}
