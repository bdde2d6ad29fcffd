import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/tokens';
import { TICKET_TYPES } from '../../domain/enums';
import type { AttendeeInput } from '../../domain/visits/visitDraft';
import type { AttendeeQuote } from '../../domain/visits/visitQuote';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { ProfileAvatar } from '../profiles/ProfileAvatar';
import { AmountField } from '../ui/AmountField';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';

interface AttendeeRowProps {
  attendee: AttendeeQuote;
  isMissingInputShown: boolean;
  onChange: (fields: Partial<AttendeeInput>) => void;
}

function PriceBadge({ attendee: { exclusion, fare, ticketType } }: { attendee: AttendeeQuote }) {
  const { t } = useTranslation();
  if (exclusion) return <Badge tone="warning" label={t(`visits.flag.${exclusion}`)} />;
  if (!fare) return <Badge label={t('visits.flag.missingFare')} />;
  return fare.ticketType === ticketType ? null : <Badge label={t('visits.flag.adultFare')} />;
}

export function AttendeeRow({ attendee, isMissingInputShown, onChange }: AttendeeRowProps) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const getFieldErrorText = useFieldErrorText();
  const { profile, input, amountCents, errorCode } = attendee;
  const isErrorShown = errorCode !== 'empty' || isMissingInputShown;
  return (
    <Column gap="xs" style={styles.row} testID="attendee-row">
      <Row wrap gap="xs">
        <ProfileAvatar profile={profile} size={22} />
        <Text variant="bodyStrong" style={styles.name}>
          {profile.name}
        </Text>
        <PriceBadge attendee={attendee} />
      </Row>
      <Row gap="xs" align="flex-start">
        <View style={styles.ticket}>
          <SelectField
            isLabelHidden
            label={t('visits.form.ticketOf', { name: profile.name })}
            value={attendee.ticketType}
            options={TICKET_TYPES.map((value) => ({
              value,
              label: t(`common.ticketType.${value}`),
            }))}
            onChange={(ticketType) => onChange({ ticketType, amountText: null })}
            testID="attendee-ticket"
          />
        </View>
        <View style={styles.amount}>
          <AmountField
            isLabelHidden
            label={t('visits.form.amountOf', { name: profile.name })}
            placeholder={t('visits.form.amount')}
            value={input.amountText ?? (amountCents === null ? '' : formatAmountInput(amountCents))}
            onChangeText={(amountText) => onChange({ amountText })}
            error={isErrorShown ? getFieldErrorText(errorCode) : undefined}
            testID="attendee-amount"
          />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
  name: { flexGrow: 1, flexShrink: 1 },
  ticket: { flex: 6 },
  amount: { flex: 5 },
});
