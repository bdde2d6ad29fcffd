import { useState, type ReactNode } from 'react';

import type { Visit } from '../../domain/records';
import { clearTypedAmounts, type VisitDraft } from '../../domain/visits/visitDraft';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitForm } from '../../hooks/visits/useVisitForm';
import { useVisitPhoto } from '../../hooks/visits/useVisitPhoto';
import { Screen } from '../ui/Screen';
import { AttendeeFields } from './AttendeeFields';
import { CompanionField } from './CompanionField';
import { DestinationStep } from './DestinationStep';
import { ProductField } from './ProductField';
import { VisitDateField } from './VisitDateField';
import { VisitDestinationCard } from './VisitDestinationCard';
import { VisitFormFooter } from './VisitFormFooter';
import { VisitPhotoField } from './VisitPhotoField';
import { VisitWarnings } from './VisitWarnings';

interface VisitFormProps {
  title: string;
  initialDraft: VisitDraft;
  /** The stored visit that the form edits. */
  original?: Visit;
  /** See `DraftSource.draftId`. That draft replaces `initialDraft`. */
  draftId: string | undefined;
  renderActions?: (disableDiscardGuard: () => void) => ReactNode;
}

export function VisitForm({
  title,
  initialDraft,
  original,
  draftId,
  renderActions,
}: VisitFormProps) {
  const { t } = useTranslation();
  const form = useVisitForm(initialDraft, original, draftId);
  const photo = useVisitPhoto(form);
  const { draft, quote, updateDraft, isPickingDestination, setIsPickingDestination } = form;
  const [isMissingInputShown, setIsMissingInputShown] = useState(false);
  // A visit that is opened from Memories shows its photo without scrolling.
  const [isPhotoFirst] = useState(initialDraft.photoId !== null);

  function selectDestination(destinationId: string): void {
    const productKey =
      destinationId === initialDraft.destinationId ? initialDraft.productKey : null;
    if (destinationId !== draft.destinationId)
      updateDraft({ destinationId, productKey, attendees: clearTypedAmounts(draft) });
    setIsPickingDestination(false);
  }

  if (isPickingDestination) return <DestinationStep onSelect={selectDestination} />;
  const photoField = <VisitPhotoField form={form} photo={photo} />;
  return (
    <Screen
      title={title}
      actions={renderActions?.(form.disableDiscardGuard)}
      footer={
        <VisitFormFooter
          form={form}
          isPhotoPending={photo.isPending}
          onMissingInput={() => setIsMissingInputShown(true)}
        />
      }
      testID="visit-form"
    >
      {isPhotoFirst && photoField}
      <VisitDestinationCard
        destination={quote.destination}
        action={{ label: t('visits.form.change'), onPress: () => setIsPickingDestination(true) }}
      />
      <VisitDateField date={quote.date} onChange={(date) => updateDraft({ date })} />
      <VisitWarnings quote={quote} />
      <ProductField form={form} />
      <AttendeeFields form={form} isMissingInputShown={isMissingInputShown} />
      <CompanionField form={form} />
      {!isPhotoFirst && photoField}
    </Screen>
  );
}
