import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OnboardingFormInput } from '../../domain/household/householdFormSchemas';
import { DesignPicker } from '../designs/DesignPicker';
import { FormTextField } from '../forms/FormTextField';
import { PassFields } from '../profiles/PassFields';
import { SeasonSettingsFields } from '../seasons/SeasonSettingsFields';
import { AppearanceFields } from '../settings/AppearanceFields';
import { Banner } from '../ui/Banner';
import { Field } from '../ui/Field';

function AppearanceStep() {
  const { t } = useTranslation();
  return (
    <>
      <AppearanceFields />
      <Field label={t('designs.label')}>
        <DesignPicker />
      </Field>
    </>
  );
}

function ProfileStep() {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<OnboardingFormInput>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('profiles.name')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        testID="profile-name"
      />
      <PassFields index={0} seasonRange={getValues()} />
    </>
  );
}

function SeasonStep() {
  const { t } = useTranslation();
  return (
    <>
      <SeasonSettingsFields />
      <Banner title={t('onboarding.disclaimerTitle')} message={t('common.disclaimer')} />
    </>
  );
}

/** `fieldNames` must be valid before the next step opens. The last step submits the whole form. */
export const ONBOARDING_STEPS = [
  { key: 'appearance', Content: AppearanceStep, fieldNames: [] },
  { key: 'profile', Content: ProfileStep, fieldNames: ['name', 'passes.0.priceText'] },
  { key: 'season', Content: SeasonStep, fieldNames: [] },
] as const;
