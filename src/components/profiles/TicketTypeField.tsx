import { TICKET_TYPES, type TicketType } from '../../domain/enums';
import { useTranslation } from '../../hooks/useTranslation';
import { SelectField } from '../ui/SelectField';

interface TicketTypeFieldProps {
  value: TicketType;
  onChange: (ticketType: TicketType) => void;
}

export function TicketTypeField(props: TicketTypeFieldProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('common.ticket')}
      options={TICKET_TYPES.map((value) => ({ value, label: t(`common.ticketType.${value}`) }))}
      testID="pass-ticket-type"
      {...props}
    />
  );
}
