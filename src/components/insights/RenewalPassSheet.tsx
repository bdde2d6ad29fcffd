import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TICKET_TYPES } from '../../domain/enums';
import type { ProfileRenewal } from '../../domain/insights/renewal';
import { renewalFormSchema } from '../../domain/insights/renewalFormSchema';
import type { Season } from '../../domain/records';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useFormatters } from '../../hooks/useFormatters';
import { setRenewalPass } from '../../store/insights/insightState';
import { FormTextField } from '../forms/FormTextField';
import { AmountField } from '../ui/AmountField';
import { Button } from '../ui/Button';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';

interface RenewalPassSheetProps {
  season: Season;
  renewal: ProfileRenewal;
  onClose: () => void;
}

/** Edits the pass that the renewal check assumes; no record changes. */
export function RenewalPassSheet({ season, renewal, onClose }: RenewalPassSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatAmountInput } = useFormatters();
  const confirmDiscard = useDiscardConfirmation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(renewalFormSchema),
    defaultValues: { ticketType: renewal.ticketType, price: formatAmountInput(renewal.priceCents) },
  });
  const {
    field: { value: ticketType, onChange: setTicketType },
  } = useController({ control, name: 'ticketType' });
  const [savePass, isSaving] = useAsyncAction(
    handleSubmit(async (values) => {
      await dispatch(
        setRenewalPass(season.id, renewal.profile.id, {
          ticketType: values.ticketType,
          priceCents: values.price,
        }),
      );
      onClose();
    }),
  );
  const [requestClose] = useAsyncAction(async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  });
  return (
    <Sheet
      title={t('insights.renewal.edit', { name: renewal.profile.name })}
      onClose={requestClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={savePass}
          testID="renewal-pass-save"
        />
      }
    >
      <SelectField
        label={t('common.ticket')}
        value={ticketType}
        options={TICKET_TYPES.map((value) => ({ value, label: t(`common.ticketType.${value}`) }))}
        onChange={setTicketType}
      />
      <FormTextField
        as={AmountField}
        control={control}
        name="price"
        label={t('insights.renewal.price')}
      />
    </Sheet>
  );
}
