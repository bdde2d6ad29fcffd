import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { BonusFormValues, BonusInput } from '../../domain/discounts/bonusForms';
import type { Season } from '../../domain/records';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useTranslation } from '../../hooks/useTranslation';
import { FormTextField } from '../forms/FormTextField';
import { AmountField } from '../ui/AmountField';
import { DateField } from '../ui/DateField';
import { Column } from '../ui/Layout';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';

type BonusFormControl = Control<BonusFormValues, unknown, BonusInput>;

/** A percentage or an amount; changing the unit moves the typed text to the other field. */
export function DiscountFields({ control }: { control: BonusFormControl }) {
  const { t } = useTranslation();
  const {
    field: { value: percentText, onChange: setPercentText },
    fieldState,
  } = useController({ control, name: 'discountPercent' });
  const { value: amountText, onChange: setAmountText } = useController({
    control,
    name: 'discountCents',
  }).field;
  const [unit, setUnit] = useState<'percent' | 'amount'>(amountText ? 'amount' : 'percent');
  function changeUnit(nextUnit: typeof unit) {
    const text = unit === 'percent' ? percentText : amountText;
    setPercentText(nextUnit === 'percent' ? text : '');
    setAmountText(nextUnit === 'amount' ? text : '');
    setUnit(nextUnit);
  }
  return (
    <Column gap="xs">
      {unit === 'percent' ? (
        <FormTextField
          key={unit}
          control={control}
          name="discountPercent"
          label={t('discounts.form.percent')}
          inputMode="numeric"
          error={fieldState.error && t('discounts.form.percentError')}
        />
      ) : (
        <FormTextField
          key={unit}
          as={AmountField}
          control={control}
          name="discountCents"
          label={t('discounts.form.amount')}
        />
      )}
      <SegmentedControl
        label={t('discounts.form.unit')}
        value={unit}
        options={[
          { value: 'percent', label: t('discounts.form.unitPercent') },
          { value: 'amount', label: t('discounts.form.unitAmount') },
        ]}
        onChange={changeUnit}
      />
    </Column>
  );
}

export function ValidityFields({ control, season }: { control: BonusFormControl; season: Season }) {
  const { t } = useTranslation();
  const getFieldErrorText = useFieldErrorText();
  const { value: validFrom, onChange: setValidFrom } = useController({
    control,
    name: 'validFrom',
    rules: { deps: 'validTo' },
  }).field;
  const {
    field: { value: validTo, onChange: setValidTo },
    fieldState,
  } = useController({ control, name: 'validTo' });
  const hasRange = validFrom !== '' || validTo !== '';
  function setHasRange(value: boolean) {
    setValidFrom(value ? season.startDate : '');
    setValidTo(value ? season.endDate : '');
  }
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="calendar-outline"
          title={t('discounts.form.hasRange')}
          value={hasRange}
          onChange={setHasRange}
        />
      </ListGroup>
      {hasRange && (
        <DateField
          label={t('discounts.form.validFrom')}
          value={validFrom || season.startDate}
          onChange={setValidFrom}
        />
      )}
      {hasRange && (
        <DateField
          label={t('discounts.form.validTo')}
          value={validTo || season.endDate}
          error={getFieldErrorText(fieldState.error?.message)}
          onChange={setValidTo}
        />
      )}
    </>
  );
}
