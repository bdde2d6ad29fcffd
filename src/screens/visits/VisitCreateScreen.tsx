import { useState } from 'react';

import { DestinationStep } from '../../components/visits/DestinationStep';
import { VisitForm } from '../../components/visits/VisitForm';
import { useAppStore } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { createInitialDraft, type DraftSource } from '../../store/visits/initialDraft';

function VisitCreateSteps({ source = {} }: { source?: DraftSource }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [draft, setDraft] = useState(() => createInitialDraft(store.getState(), source));
  const selectDestination = (destinationId: string) =>
    setDraft(createInitialDraft(store.getState(), { destinationId }));

  return draft ? (
    <VisitForm title={t('home.addVisit')} initialDraft={draft} draftId={source.draftId} />
  ) : (
    <DestinationStep onSelect={selectDestination} />
  );
}

export function VisitCreateScreen({ route }: RootScreenProps<'VisitCreate'>) {
  // Android repeats the launch link at a restart, so this screen can precede the recovered draft.
  return <VisitCreateSteps key={route.params?.draftId} source={route.params} />;
}
