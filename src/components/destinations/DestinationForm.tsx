import { catalog } from '../../data/catalog';
import { createDestinationFormValues } from '../../domain/explore/destinationForm';
import {
  useDestinationForm,
  type DestinationFormOptions,
} from '../../hooks/destinations/useDestinationForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { DestinationFields } from './DestinationFields';

export function DestinationForm({
  onSaved,
  ...options
}: DestinationFormOptions & { onSaved: (destinationId: string) => void }) {
  const { t } = useTranslation();
  const { control, reset, isDirty, submitForm, isSaving } = useDestinationForm(options);
  const disableGuard = useDiscardGuard(isDirty);
  const catalogDestination = catalog.destinations.find(({ id }) => id === options.destination?.id);
  function leaveForm(destinationId: string) {
    disableGuard();
    onSaved(destinationId);
  }
  return (
    <Screen
      title={t(
        options.destination ? 'destinations.form.editTitle' : 'destinations.form.createTitle',
      )}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={() => submitForm(leaveForm)}
          testID="destination-save"
        />
      }
    >
      <DestinationFields control={control} />
      <FormTextField
        control={control}
        name="website"
        label={t('destinations.form.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="entryLimitPerSeason"
        label={t('destinations.form.limit')}
        hint={t('destinations.form.limitHint')}
        inputMode="numeric"
        testID="destination-limit"
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('destinations.form.notes')}
        multiline
      />
      {catalogDestination && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('destinations.form.reset')}
          onPress={() =>
            reset(createDestinationFormValues(catalogDestination), { keepDefaultValues: true })
          }
        />
      )}
    </Screen>
  );
}
