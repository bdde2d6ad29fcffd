import { clearTypedAmounts } from '../../domain/visits/visitDraft';
import { useFareText } from '../../hooks/destinations/useFareText';
import { useTranslation } from '../../hooks/useTranslation';
import type { VisitFormState } from '../../hooks/visits/useVisitForm';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';

export function ProductField({ form: { draft, quote, updateDraft } }: { form: VisitFormState }) {
  const { t } = useTranslation();
  const { getProductLabel, getFareHints } = useFareText();
  if (quote.productOptions.length === 0) return null;

  const label = t('visits.form.product');
  const hints = new Set(quote.attendees.flatMap(({ fare }) => (fare ? getFareHints(fare) : [])));
  return (
    <Field label={label} hint={[...hints].join(' · ')}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {quote.productOptions.map((option) => (
          <Chip
            key={option.key}
            label={getProductLabel(option)}
            isSelected={option.key === quote.productKey}
            onPress={() =>
              updateDraft({ productKey: option.key, attendees: clearTypedAmounts(draft) })
            }
            testID="visit-product"
          />
        ))}
      </Row>
    </Field>
  );
}
