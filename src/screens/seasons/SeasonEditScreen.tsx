import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { SeasonPassFields } from '../../components/seasons/SeasonPassFields';
import { SeasonSettingsFields } from '../../components/seasons/SeasonSettingsFields';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { seasonFormSchema } from '../../domain/household/householdFormSchemas';
import type { Season } from '../../domain/records';
import { useSeasonPassInputs } from '../../hooks/profiles/usePassInputFactory';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { updateSeason } from '../../store/seasons/seasonThunks';
import { selectSeasonById } from '../../store/selectors/seasonSelectors';

function SeasonEditForm({ season: { id, label, startDate, endDate } }: { season: Season }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(seasonFormSchema),
    defaultValues: { label, startDate, endDate, passes: useSeasonPassInputs(id) },
    mode: 'onChange',
  });
  const { submitForm, isSubmitting } = useFormSubmission(form, {
    saveValues: (values) => dispatch(updateSeason(id, values)),
    successMessage: t('seasons.saved'),
  });
  return (
    <Screen
      title={t('seasons.edit')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
          testID="season-save"
        />
      }
    >
      <FormProvider {...form}>
        <SeasonSettingsFields />
        <SeasonPassFields />
      </FormProvider>
    </Screen>
  );
}

export function SeasonEditScreen({ route }: RootScreenProps<'SeasonEdit'>) {
  const { t } = useTranslation();
  const season = useAppSelector((state) => selectSeasonById(state, route.params.seasonId));
  if (!season) return <MissingRecordScreen kind="season" />;
  if (season.status === 'active') return <SeasonEditForm key={season.id} season={season} />;
  return (
    <Screen title={t('seasons.edit')}>
      <Banner message={t('errors.rule.seasonClosed', { seasonLabel: season.label })} />
    </Screen>
  );
}
