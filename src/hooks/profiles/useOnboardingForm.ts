import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  onboardingFormSchema,
  type OnboardingFormInput,
} from '../../domain/household/householdFormSchemas';
import { proposeSeason } from '../../domain/household/seasonProposal';
import { createRandomId } from '../../domain/recordIds';
import { completeOnboarding } from '../../store/profiles/completeOnboarding';
import { selectToday } from '../../store/runtimeSlice';
import { selectSeasons } from '../../store/selectors/seasonSelectors';
import { useAppDispatch, useAppSelector } from '../storeHooks';

export function useOnboardingForm() {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const seasons = useAppSelector(selectSeasons);
  // Sync or an import can supply seasons without a live profile.
  const storedSeason = seasons.find(
    ({ status, endDate }) => status === 'active' && endDate >= today,
  );
  const [defaultValues] = useState((): OnboardingFormInput => {
    const { label, startDate, endDate } = storedSeason ?? proposeSeason(seasons, today, today);
    return {
      name: '',
      label,
      startDate,
      endDate,
      passes: [{ targetId: createRandomId(), hasPass: true, ticketType: 'adult', priceText: '' }],
    };
  });
  const form = useForm({
    resolver: zodResolver(onboardingFormSchema),
    defaultValues,
    mode: 'onChange',
  });
  return {
    form,
    submitForm: form.handleSubmit((values) =>
      dispatch(completeOnboarding(values, storedSeason?.id)),
    ),
  };
}
