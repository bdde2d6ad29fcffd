import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { bonusFormSchema } from '../../domain/discounts/bonusForms';
import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import type { Season } from '../../domain/records';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { saveBonus } from '../../store/discounts/discountThunks';
import { DestinationPicker } from '../destinations/DestinationPicker';
import { FormTextField } from '../forms/FormTextField';
import { Button } from '../ui/Button';
import { Field, FieldButton } from '../ui/Field';
import { Screen } from '../ui/Screen';
import { DiscountFields, ValidityFields } from './BonusTermFields';

interface BonusFormProps {
  season: Season;
  /** Omit to create a bonus. */
  bonus?: PartnerBonus;
  onSaved: (bonusId: string) => void;
}

export function BonusForm({ season, bonus, onSaved }: BonusFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getDestination = useDestinationLookup();
  const { language, formatAmountInput } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bonusFormSchema),
    mode: 'onTouched',
    defaultValues: {
      title: bonus?.title ?? '',
      description: bonus?.description[language] ?? '',
      town: bonus?.town ?? '',
      discountPercent: String(bonus?.discountPercent ?? ''),
      discountCents: bonus?.discountCents ? formatAmountInput(bonus.discountCents) : '',
      limitPerSeason: String(bonus?.limitPerSeason ?? ''),
      validFrom: bonus?.validFrom ?? '',
      validTo: bonus?.validTo ?? '',
      destinationId: bonus?.destinationId ?? '',
    },
  });
  const { value: destinationId, onChange: setDestinationId } = useController({
    control,
    name: 'destinationId',
  }).field;
  const disableGuard = useDiscardGuard(formState.isDirty);
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async (input) => {
      const bonusId = await dispatch(saveBonus(season.id, input, bonus?.id));
      disableGuard();
      onSaved(bonusId);
    }),
  );
  const closePicker = () => setIsPickerOpen(false);
  function selectDestination(id: string) {
    setDestinationId(id);
    closePicker();
  }

  if (isPickerOpen) {
    return (
      <Screen
        title={t('destinations.title')}
        isScrollable={false}
        onBack={closePicker}
        actions={
          <Button
            variant="plain"
            isCompact
            label={t('discounts.form.noDestination')}
            onPress={() => selectDestination('')}
          />
        }
      >
        <DestinationPicker onSelect={selectDestination} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(bonus ? 'discounts.form.editTitle' : 'discounts.form.createTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitForm}
          testID="discount-save"
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('discounts.form.title')}
        autoCapitalize="words"
        testID="discount-title"
      />
      <DiscountFields control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t('discounts.form.description')}
        multiline
      />
      <FormTextField
        control={control}
        name="limitPerSeason"
        label={t('discounts.form.limit')}
        hint={t('destinations.form.limitHint')}
        inputMode="numeric"
        testID="discount-limit"
      />
      <FormTextField
        control={control}
        name="town"
        label={t('destinations.form.town')}
        autoCapitalize="words"
      />
      <Field label={t('discounts.form.destination')} hint={t('discounts.form.destinationHint')}>
        <FieldButton
          label={t('discounts.form.destination')}
          valueText={
            destinationId ? getDestination(destinationId).name : t('discounts.form.noDestination')
          }
          icon="chevron-forward"
          onPress={() => setIsPickerOpen(true)}
          testID="discount-destination"
        />
      </Field>
      <ValidityFields control={control} season={season} />
    </Screen>
  );
}
