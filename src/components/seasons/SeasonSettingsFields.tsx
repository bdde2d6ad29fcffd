import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { SeasonFormInput } from '../../domain/household/householdFormSchemas';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useTranslation } from '../../hooks/useTranslation';
import { FormTextField } from '../forms/FormTextField';
import { DateField } from '../ui/DateField';
import { Column, Row } from '../ui/Layout';

function SeasonDateField({ name }: { name: 'startDate' | 'endDate' }) {
  const { t } = useTranslation();
  const getFieldErrorText = useFieldErrorText();
  const { control } = useFormContext<SeasonFormInput>();
  // The order of the two dates is reported on `endDate`, whichever of them changes.
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: 'endDate' } });
  return (
    <View style={styles.cell}>
      <DateField
        label={t(`seasons.${name}`)}
        value={value}
        onChange={onChange}
        error={getFieldErrorText(fieldState.error?.message)}
        testID={`season-${name}`}
      />
    </View>
  );
}

/** Label and dates of the season form in the enclosing `FormProvider`. */
export function SeasonSettingsFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<SeasonFormInput>();
  return (
    <Column>
      <FormTextField
        control={control}
        name="label"
        label={t('seasons.label')}
        testID="season-label"
      />
      <Row wrap align="flex-start">
        <SeasonDateField name="startDate" />
        <SeasonDateField name="endDate" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 168 } });
