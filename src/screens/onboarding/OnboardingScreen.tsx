import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { ONBOARDING_STEPS } from '../../components/onboarding/onboardingSteps';
import { StepProgress } from '../../components/onboarding/StepProgress';
import { WelcomeView } from '../../components/onboarding/WelcomeView';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useOnboardingForm } from '../../hooks/profiles/useOnboardingForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTranslation } from '../../hooks/useTranslation';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { form, submitForm } = useOnboardingForm();
  // 0 is the welcome view.
  const [stepNumber, setStepNumber] = useState(0);
  const step = ONBOARDING_STEPS[stepNumber - 1];
  const stepCount = ONBOARDING_STEPS.length;
  const isLastStep = stepNumber === stepCount;

  const [advanceStep, isAdvancing] = useAsyncAction(async () => {
    if (isLastStep) await submitForm();
    else if (await form.trigger(step?.fieldNames, { shouldFocus: true }))
      setStepNumber(stepNumber + 1);
  });

  const openPreviousStep = () => setStepNumber(stepNumber - 1);

  if (!step) return <WelcomeView onStart={() => setStepNumber(1)} />;
  return (
    <Screen
      key={step.key}
      title={t('onboarding.step', { stepNumber, stepCount })}
      actions={<StepProgress stepNumber={stepNumber} stepCount={stepCount} />}
      onBack={openPreviousStep}
      footer={
        <Button
          label={t(isLastStep ? 'seasons.start' : 'common.continue')}
          isLoading={isLastStep && isAdvancing}
          onPress={advanceStep}
          testID={isLastStep ? 'onboarding-finish' : `onboarding-${step.key}-continue`}
        />
      }
      testID="onboarding-screen"
    >
      <Column gap="xxs">
        <Text variant="title" role="heading" aria-level={2}>
          {t(`onboarding.${step.key}.title`)}
        </Text>
        <Text color="textMuted">{t(`onboarding.${step.key}.message`)}</Text>
      </Column>
      <FormProvider {...form}>
        <step.Content />
      </FormProvider>
    </Screen>
  );
}
