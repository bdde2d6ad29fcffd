import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '../../hooks/storeHooks';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useFeedback } from '../../hooks/useFeedback';
import { useTranslation } from '../../hooks/useTranslation';
import { recoverVisitForm } from '../../store/visits/visitPhotos';

/** Reopens the visit form when the system ended the app while its photo picker was open. */
export function VisitDraftRecovery() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const { showToast } = useFeedback();
  const handleError = useErrorHandler();

  async function reopenForm(): Promise<void> {
    const recovery = await store.dispatch(recoverVisitForm());
    if (!recovery) return;
    const { visitId } = recovery.draft;
    if (recovery.isEditing) navigation.navigate('VisitEdit', { visitId, draftId: visitId });
    else navigation.navigate('VisitCreate', { draftId: visitId });
    if (recovery.hasPhotoFailed) showToast({ tone: 'error', message: t('photos.failed') });
  }

  const startRecovery = useEffectEvent(() => reopenForm().catch(handleError));
  useEffect(() => void startRecovery(), []);
  return null;
}
