import { useState } from 'react';

import { createTextSearch } from '../../domain/textSearch';
import { listRecentCompanions } from '../../domain/visits/visitHistory';
import { useAppStore } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { VisitFormState } from '../../hooks/visits/useVisitForm';
import { selectDayLedgers } from '../../store/selectors/ledgerSelectors';
import { FormTextField } from '../forms/FormTextField';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';

const MAX_SUGGESTION_COUNT = 4;

export function CompanionField({ form }: { form: VisitFormState }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [searchCompanions] = useState(() =>
    createTextSearch(listRecentCompanions(selectDayLedgers(store.getState())), String),
  );
  const suggestions = searchCompanions(form.draft.companion)
    .filter((companion) => companion !== form.draft.companion)
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name="companion"
        label={t('visits.form.companion')}
        placeholder={t('visits.form.companionPlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
        testID="visit-companion"
      />
      {suggestions.length > 0 && (
        <Row wrap gap="xs">
          {suggestions.map((companion) => (
            <Chip
              key={companion}
              icon="time-outline"
              label={companion}
              onPress={() => form.updateDraft({ companion })}
              testID="companion-suggestion"
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
