import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import type { PassInput } from '../../domain/household/householdFormSchemas';
import type { DateRange } from '../../domain/seasons';
import { useTranslation } from '../../hooks/useTranslation';
import { FormTextField } from '../forms/FormTextField';
import { AmountField } from '../ui/AmountField';
import { Column, Row } from '../ui/Layout';
import { ListGroup, SwitchRow } from '../ui/ListRow';
import { TariffPresets } from './TariffPresets';
import { TicketTypeField } from './TicketTypeField';

interface PassFormInput {
  passes: PassInput[];
}

interface PassFieldsProps {
  /** Index into `passes` of the enclosing `FormProvider`. */
  index: number;
  seasonRange: DateRange;
}

export function PassFields({ index, seasonRange }: PassFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PassFormInput>();
  const priceName = `passes.${index}.priceText` as const;
  const priceText = useWatch({ control, name: priceName });
  const { value: ticketType, onChange } = useController({
    control,
    name: `passes.${index}.ticketType`,
  }).field;
  return (
    <Column>
      <Row wrap align="flex-start">
        <View style={styles.cell}>
          <TicketTypeField value={ticketType} onChange={onChange} />
        </View>
        <View style={styles.cell}>
          <FormTextField
            control={control}
            name={priceName}
            as={AmountField}
            label={t('profiles.passPrice')}
            testID="pass-price"
          />
        </View>
      </Row>
      <TariffPresets
        seasonRange={seasonRange}
        ticketType={ticketType}
        priceText={priceText}
        onSelect={(text) => setValue(priceName, text, { shouldDirty: true, shouldValidate: true })}
      />
    </Column>
  );
}

/** A pass that a switch adds or removes. */
export function OptionalPassCard({
  title,
  leading,
  ...props
}: PassFieldsProps & { title: string; leading: ReactNode }) {
  const { t } = useTranslation();
  const { control } = useFormContext<PassFormInput>();
  const { value: hasPass, onChange } = useController({
    control,
    name: `passes.${props.index}.hasPass`,
  }).field;
  return (
    <View testID="pass-card">
      <ListGroup>
        <SwitchRow
          title={title}
          subtitle={t(hasPass ? 'profiles.hasPass' : 'home.noPass')}
          leading={leading}
          value={hasPass}
          onChange={onChange}
        />
        {hasPass && (
          <View style={styles.fields}>
            <PassFields {...props} />
          </View>
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 150 },
  fields: { padding: spacing.md, paddingBottom: spacing.sm },
});
