import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationStep } from '../../components/visits/DestinationStep';
import { VisitForm } from '../../components/visits/VisitForm';
import { useAppStore } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { createInitialDraft } from '../../store/visits/initialDraft';

export function VisitCreateScreen({ route }: RootScreenProps<'VisitCreate'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [draft, setDraft] = useState(() =>
    createInitialDraft(store.getState(), route.params ?? {}),
  );
  const selectDestination = (destinationId: string) =>
    setDraft(createInitialDraft(store.getState(), { destinationId }));

  return draft ? (
    <VisitForm title={t('home.addVisit')} initialDraft={draft} />
  ) : (
    <DestinationStep onSelect={selectDestination} />
  );
}
