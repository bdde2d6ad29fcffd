import { useDestinationForm } from '../../hooks/destinations/useDestinationForm';
import { useTranslation } from '../../hooks/useTranslation';
import { FormSheet } from '../forms/FormSheet';
import { Button } from '../ui/Button';
import { DestinationFields } from './DestinationFields';

interface DestinationCreateSheetProps {
  initialName: string;
  onSaved: (destinationId: string) => void;
  onClose: () => void;
}

/** Creates a custom destination without leaving the form that needs it. */
export function DestinationCreateSheet({
  initialName,
  onSaved,
  onClose,
}: DestinationCreateSheetProps) {
  const { t } = useTranslation();
  const { control, isDirty, submitForm, isSaving } = useDestinationForm({ initialName });
  return (
    <FormSheet
      title={t('destinations.form.createTitle')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('destinations.form.saveAndSelect')}
          isLoading={isSaving}
          onPress={() => submitForm(onSaved)}
          testID="destination-save"
        />
      }
    >
      <DestinationFields control={control} />
    </FormSheet>
  );
}
