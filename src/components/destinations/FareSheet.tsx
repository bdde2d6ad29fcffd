import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TICKET_TYPES, type Period, type Product } from '../../domain/enums';
import type { FareScope } from '../../domain/explore/fareChanges';
import { fareFormSchema, type FareFormValues, type FareInput } from '../../domain/explore/fareForm';
import type { ProductOption } from '../../domain/productOptions';
import { useFareText } from '../../hooks/destinations/useFareText';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteProduct, saveProduct } from '../../store/destinations/destinationThunks';
import { FormSheet } from '../forms/FormSheet';
import { FormTextField } from '../forms/FormTextField';
import { AmountField } from '../ui/AmountField';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { OperatorLink } from './OperatorLink';
import { ProductFields } from './ProductFields';

interface FareSheetProps {
  scope: FareScope;
  /** Omit to add a product, which starts as `initialProduct` in `initialPeriod`. */
  option?: ProductOption;
  initialProduct: Product;
  initialPeriod: Period;
  onSaved: (period: Period) => void;
  onClose: () => void;
}

export function FareSheet({
  scope,
  option,
  initialProduct,
  initialPeriod,
  onSaved,
  onClose,
}: FareSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatAmountInput } = useFormatters();
  const { getProductLabel } = useFareText();
  const { requestConfirmation, showToast } = useFeedback();
  const { control, handleSubmit, formState } = useForm<FareFormValues, unknown, FareInput>({
    resolver: zodResolver(fareFormSchema),
    defaultValues: {
      product: option?.product ?? initialProduct,
      period: option?.period ?? initialPeriod,
      label: option?.label ?? '',
      amounts: Object.fromEntries(
        TICKET_TYPES.map((ticketType) => {
          const fare = option?.faresByTicketType[ticketType];
          return [ticketType, fare ? formatAmountInput(fare.amountCents) : ''];
        }),
      ),
    },
  });
  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async (input) => {
      await dispatch(saveProduct(scope, input, option?.key));
      onSaved(input.period);
      onClose();
      showToast({ message: t('destinations.fare.saved') });
    }),
  );
  const removeProduct = useAsyncHandler(async (productKey: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('destinations.fare.removeTitle'),
      message: t('destinations.fare.visitsUnchanged'),
      confirmLabel: t('destinations.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteProduct(scope, productKey));
    onClose();
  });

  const isInCatalog = Object.values(option?.faresByTicketType ?? {}).some((fare) => fare.sourceUrl);
  return (
    <FormSheet
      title={
        option
          ? `${getProductLabel(option)} · ${t(`common.period.${option.period}`)}`
          : t('destinations.fare.add')
      }
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={submitForm}
          testID="fare-save"
        />
      }
    >
      {!isInCatalog && (
        <ProductFields control={control} scope={scope} editedProductKey={option?.key} />
      )}
      <Row wrap align="flex-start">
        {TICKET_TYPES.map((ticketType) => (
          <View key={ticketType} style={styles.amount}>
            <FormTextField
              as={AmountField}
              control={control}
              name={`amounts.${ticketType}`}
              label={t(`common.ticketType.${ticketType}`)}
              testID={`fare-amount-${ticketType}`}
            />
          </View>
        ))}
      </Row>
      <Text variant="footnote" color="textMuted">
        {t('destinations.fare.blankHint')} {t('destinations.fare.visitsUnchanged')}
      </Text>
      {option && <OperatorLink options={[option]} />}
      {option && (
        <Button
          variant="danger"
          isCompact
          icon="trash-outline"
          label={t('destinations.fare.remove')}
          onPress={() => removeProduct(option.key)}
          testID="fare-remove"
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ amount: { flexBasis: '40%', flexGrow: 1, maxWidth: '48.5%' } });
