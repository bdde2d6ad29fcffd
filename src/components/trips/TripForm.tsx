import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  tripFormSchema,
  type TripFormInput,
  type TripFormOutput,
} from '../../domain/trips/tripFormSchema';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { saveTrip } from '../../store/trips/tripThunks';
import { CategoryTile } from '../destinations/CategoryTile';
import { DestinationPicker } from '../destinations/DestinationPicker';
import { FormTextField } from '../forms/FormTextField';
import { ProfileChips } from '../profiles/ProfileChips';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListGroup, ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { DestinationForecast } from '../weather/DestinationForecast';
import { ReminderRow } from './ReminderRow';
import { TripDateField } from './TripDateField';
import { TripWarnings } from './TripWarnings';

interface TripFormProps {
  title: string;
  tripId: string;
  /** With an empty `destinationId`, the form opens on the destination picker. */
  initialValues: TripFormInput;
  onSaved: () => void;
}

export function TripForm({ title, tripId, initialValues, onSaved }: TripFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const hasSeveralProfiles = useAppSelector((state) => selectProfiles(state).length > 1);
  const { control, formState, handleSubmit, resetField } = useForm<
    TripFormInput,
    unknown,
    TripFormOutput
  >({ resolver: zodResolver(tripFormSchema), defaultValues: initialValues, mode: 'onChange' });
  const { field: destinationField } = useController({ control, name: 'destinationId' });
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: profilesField } = useController({ control, name: 'profileIds' });
  const { field: reminderField } = useController({ control, name: 'reminder' });
  const [date, profileIds] = [dateField.value, profilesField.value];
  const destination = useDestinationLookup()(destinationField.value);
  const hasDestination = destinationField.value !== '';
  const [isChangingDestination, setIsChangingDestination] = useState(false);
  // The system's back action returns from the picker to the form, as the header's button does.
  usePreventRemove(isChangingDestination, () => setIsChangingDestination(false));
  const disableGuard = useDiscardGuard(formState.isDirty && !isChangingDestination);
  const [submitForm, isSaving] = useAsyncAction(() =>
    handleSubmit(async (values) => {
      await dispatch(saveTrip(tripId, values));
      disableGuard();
      onSaved();
    })(),
  );

  function selectDestination(destinationId: string): void {
    // The first choice is not yet input that the discard guard needs to protect.
    if (hasDestination) destinationField.onChange(destinationId);
    else resetField('destinationId', { defaultValue: destinationId });
    setIsChangingDestination(false);
  }

  function toggleProfile(profileId: string): void {
    const otherIds = profileIds.filter((id) => id !== profileId);
    profilesField.onChange(profileIds.includes(profileId) ? otherIds : [...otherIds, profileId]);
  }

  if (!hasDestination || isChangingDestination) {
    return (
      <Screen title={t('trips.chooseDestination')} isScrollable={false}>
        <DestinationPicker onSelect={selectDestination} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitForm}
          testID="trip-save"
        />
      }
      testID="trip-form"
    >
      <Field label={t('destinations.title')}>
        <ListGroup>
          <ListRow
            title={destination.name}
            subtitle={destination.town}
            leading={<CategoryTile category={destination.category} />}
            onPress={() => setIsChangingDestination(true)}
            testID="trip-destination"
          />
        </ListGroup>
      </Field>
      <TripDateField value={date} onChange={dateField.onChange} />
      {date >= today && (
        <>
          <TripWarnings destination={destination} date={date} profileIds={profileIds} />
          <Card>
            <DestinationForecast destination={destination} date={date} />
          </Card>
        </>
      )}
      {hasSeveralProfiles && (
        <Field label={t('trips.attendees')}>
          <ProfileChips selectedIds={profileIds} onToggle={toggleProfile} />
        </Field>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('trips.noteLabel')}
        placeholder={t('trips.notePlaceholder')}
        multiline
        testID="trip-note"
      />
      {date >= today && (
        <ListGroup>
          <ReminderRow date={date} value={reminderField.value} onChange={reminderField.onChange} />
        </ListGroup>
      )}
    </Screen>
  );
}
