import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function MissingSeasonView() {
  const { t } = useTranslation();
  return (
    <Screen title={t('seasons.title')}>
      <EmptyState
        icon="calendar-outline"
        title={t('seasons.missing.title')}
        message={t('seasons.missing.message')}
      />
    </Screen>
  );
}
