import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { VisitFormState } from '../../hooks/visits/useVisitForm';
import { useVisitSubmit } from '../../hooks/visits/useVisitSubmit';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface VisitFormFooterProps {
  form: VisitFormState;
  /** Saving now would lose the photo that is being encoded. */
  isPhotoPending: boolean;
  onMissingInput: () => void;
}

/** Holds the submit state, so that a save does not render the fields again. */
export function VisitFormFooter({ form, isPhotoPending, onMissingInput }: VisitFormFooterProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const submitForm = useVisitSubmit(form, onMissingInput);
  return (
    <Row gap="md">
      <Column gap="none" style={styles.total}>
        <Text variant="footnoteStrong" color="textMuted">
          {t('visits.form.total')}
        </Text>
        <Text variant="figure" testID="visit-total">
          {formatAmount(form.quote.totalCents)}
        </Text>
      </Column>
      <Button
        label={t(form.quote.duplicates.length > 0 ? 'visits.duplicate.save' : 'common.save')}
        disabled={isPhotoPending}
        isLoading={isPhotoPending}
        onPress={submitForm}
        style={styles.button}
        testID="visit-save"
      />
    </Row>
  );
}

const styles = StyleSheet.create({ total: { minWidth: 96 }, button: { flex: 1 } });
