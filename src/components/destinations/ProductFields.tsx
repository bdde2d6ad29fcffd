import { useController, useWatch, type Control } from 'react-hook-form';

import { PERIODS, PRODUCTS } from '../../domain/enums';
import type { FareScope } from '../../domain/explore/fareChanges';
import type { FareFormValues, FareInput } from '../../domain/explore/fareForm';
import { getProductKey } from '../../domain/productOptions';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectProductOptions } from '../../store/selectors/destinationSelectors';
import { FormTextField } from '../forms/FormTextField';
import { Banner } from '../ui/Banner';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SelectField } from '../ui/SelectField';

interface ProductFieldsProps {
  control: Control<FareFormValues, unknown, FareInput>;
  scope: FareScope;
  editedProductKey?: string;
}

/** The fields that identify a product of the user's own. */
export function ProductFields({ control, scope, editedProductKey }: ProductFieldsProps) {
  const { t } = useTranslation();
  const { value: product, onChange: setProduct } = useController({
    control,
    name: 'product',
  }).field;
  const { value: period, onChange: setPeriod } = useController({ control, name: 'period' }).field;
  const label = useWatch({ control, name: 'label' }).trim();
  const options = useAppSelector((state) =>
    selectProductOptions(state, scope.seasonId, scope.destinationId),
  );
  const productKey = getProductKey({ product, period, label });
  const isDuplicate =
    productKey !== editedProductKey && options.some(({ key }) => key === productKey);
  return (
    <>
      <SelectField
        label={t('destinations.fare.product')}
        value={product}
        options={PRODUCTS.map((value) => ({ value, label: t(`common.product.${value}`) }))}
        onChange={setProduct}
        testID="fare-product"
      />
      {product === 'custom' && (
        <FormTextField
          control={control}
          name="label"
          label={t('destinations.form.name')}
          testID="fare-label"
        />
      )}
      <Field label={t('destinations.fare.period')}>
        <SegmentedControl
          label={t('destinations.fare.period')}
          value={period}
          options={PERIODS.map((value) => ({ value, label: t(`common.period.${value}`) }))}
          onChange={setPeriod}
        />
      </Field>
      {isDuplicate && <Banner message={t('destinations.fare.duplicate')} />}
    </>
  );
}
