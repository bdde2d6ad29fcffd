import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { bonusUseFormSchema } from '../../domain/discounts/bonusForms';
import { countRemainingUses, getValidity } from '../../domain/discounts/bonusUsage';
import type { PartnerBonus } from '../../domain/discounts/partnerBonuses';
import type { Season } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectBonusUses } from '../../store/discounts/discountSelectors';
import { recordBonusUses } from '../../store/discounts/discountThunks';
import { selectToday } from '../../store/runtimeSlice';
import { selectProfiles, selectSelectableProfiles } from '../../store/selectors/profileSelectors';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { ProfileChips } from '../profiles/ProfileChips';
import { AmountField } from '../ui/AmountField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';

interface BonusUseSheetProps {
  bonus: PartnerBonus;
  season: Season;
  onClose: () => void;
}

export function BonusUseSheet({ bonus, season, onClose }: BonusUseSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { formatAmountInput } = useFormatters();
  const today = useAppSelector(selectToday);
  const profiles = useAppSelector(selectSelectableProfiles);
  const hasSeveralProfiles = useAppSelector(selectProfiles).length > 1;
  const uses = useAppSelector((state) => selectBonusUses(state, bonus));
  const maximumDate = today < season.endDate ? today : season.endDate;
  const {
    control,
    handleSubmit,
    formState: { isDirty, errors },
  } = useForm({
    resolver: zodResolver(bonusUseFormSchema),
    defaultValues: {
      profileIds: profiles.slice(0, 1).map(({ id }) => id),
      date: maximumDate,
      amountCents: bonus.discountCents ? formatAmountInput(bonus.discountCents) : '',
    },
  });
  const { value: profileIds, onChange: setProfileIds } = useController({
    control,
    name: 'profileIds',
  }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async (input) => {
      const undoChanges = await dispatch(recordBonusUses(bonus.id, input));
      onClose();
      showUndoToast(t('discounts.use.recorded'), undoChanges);
    }),
  );
  const namesAtLimit = profiles
    .filter(
      ({ id }) =>
        profileIds.includes(id) && countRemainingUses(uses, id, bonus.limitPerSeason) === 0,
    )
    .map(({ name }) => name);

  return (
    <FormSheet
      title={t('discounts.use.record')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitForm}
          testID="discount-use-save"
        />
      }
    >
      {hasSeveralProfiles && (
        <Field
          label={t('discounts.use.profiles')}
          error={errors.profileIds && t('discounts.use.profilesError')}
        >
          <ProfileChips
            selectedIds={profileIds}
            onToggle={(profileId) =>
              setProfileIds(
                profileIds.includes(profileId)
                  ? profileIds.filter((id) => id !== profileId)
                  : [...profileIds, profileId],
              )
            }
          />
        </Field>
      )}
      {namesAtLimit.length > 0 && !isSaving && (
        <Banner
          tone="warning"
          message={t('discounts.use.limitWarning', {
            names: namesAtLimit.join(', '),
            limit: bonus.limitPerSeason,
          })}
          testID="discount-limit-warning"
        />
      )}
      <DateField
        label={t('common.date')}
        value={date}
        minimumDate={season.startDate}
        maximumDate={maximumDate}
        onChange={setDate}
      />
      {getValidity(bonus, date) !== 'valid' && (
        <Banner tone="warning" message={t('discounts.use.validityWarning')} />
      )}
      <FormTextField
        as={AmountField}
        control={control}
        name="amountCents"
        label={t('discounts.use.amount')}
        hint={t('discounts.use.amountHint')}
        testID="discount-use-amount"
      />
    </FormSheet>
  );
}
