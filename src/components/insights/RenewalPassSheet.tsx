import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { profileFormSchema } from '../../domain/household/householdFormSchemas';
import type { ProfileRenewal } from '../../domain/insights/renewal';
import { addCalendarDays } from '../../domain/isoDate';
import type { Season } from '../../domain/records';
import { getPassYearRange } from '../../domain/seasons';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { setRenewalPass } from '../../store/insights/insightState';
import { FormSheet } from '../forms/FormSheet';
import { PassFields } from '../profiles/PassFields';
import { Button } from '../ui/Button';

const formSchema = profileFormSchema.pick({ passes: true });

interface RenewalPassSheetProps {
  season: Season;
  renewal: ProfileRenewal;
  onClose: () => void;
}

/** Edits the pass that the renewal check assumes; no record changes. */
export function RenewalPassSheet({ season, renewal, onClose }: RenewalPassSheetProps) {
  const { profile, ticketType, priceCents } = renewal;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatAmountInput } = useFormatters();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      passes: [
        {
          targetId: profile.id,
          hasPass: true,
          ticketType,
          priceText: formatAmountInput(priceCents),
        },
      ],
    },
  });
  const [savePass, isSaving] = useAsyncAction(
    form.handleSubmit(async ({ passes: [pass] }) => {
      if (pass?.terms) await dispatch(setRenewalPass(season.id, profile.id, pass.terms));
      onClose();
    }),
  );
  return (
    <FormSheet
      title={t('insights.renewal.edit', { name: profile.name })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={savePass}
          testID="renewal-pass-save"
        />
      }
    >
      <FormProvider {...form}>
        <PassFields index={0} seasonRange={getPassYearRange(addCalendarDays(season.endDate, 1))} />
      </FormProvider>
    </FormSheet>
  );
}
