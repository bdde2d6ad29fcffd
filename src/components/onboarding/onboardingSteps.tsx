import { useFormContext } from 'react-hook-form';

import type { OnboardingFormInput } from '../../domain/household/householdFormSchemas';
import { useTranslation } from '../../hooks/useTranslation';
import { DesignPicker } from '../designs/DesignPicker';
import { HeroPanel } from '../designs/HeroPanel';
import { FormTextField } from '../forms/FormTextField';
import { PassFields } from '../profiles/PassFields';
import { SeasonSettingsFields } from '../seasons/SeasonSettingsFields';
import { AppearanceFields } from '../settings/AppearanceFields';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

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
  const name = useFormContext<OnboardingFormInput>().getValues('name').trim();
  return (
    <>
      <SeasonSettingsFields />
      <Text variant="footnote" color="textMuted">
        {t('common.disclaimer')}
      </Text>
      <HeroPanel
        footer={
          <Text variant="bodyStrong" color="onHero">
            {t('onboarding.ready')}
          </Text>
        }
      >
        <Text variant="heading" color="onHero">
          {t('onboarding.greeting', { name })}
        </Text>
      </HeroPanel>
    </>
  );
}

/** `fieldNames` must be valid before the next step opens. The last step submits the whole form. */
export const ONBOARDING_STEPS = [
  { key: 'appearance', Content: AppearanceStep, fieldNames: [] },
  { key: 'profile', Content: ProfileStep, fieldNames: ['name', 'passes.0.priceText'] },
  { key: 'season', Content: SeasonStep, fieldNames: [] },
] as const;
