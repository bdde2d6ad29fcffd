import { PhotoPreview } from '../../components/photos/PhotoPreview';
import { MissingRecordScreen } from '../../components/records/MissingRecordScreen';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ClosedSeasonBanner } from '../../components/visits/ClosedSeasonBanner';
import { VisitForm } from '../../components/visits/VisitForm';
import { VisitSummary } from '../../components/visits/VisitSummary';
import type { Visit } from '../../domain/records';
import { createEditDraft } from '../../domain/visits/visitDraft';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitCommit } from '../../hooks/visits/useVisitCommit';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectVisit } from '../../store/selectors/ledgerSelectors';
import { selectSeasonByDate } from '../../store/selectors/seasonSelectors';
import { deleteVisit } from '../../store/visits/visitThunks';

export function VisitEditScreen({ navigation, route }: RootScreenProps<'VisitEdit'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const getDestination = useDestinationLookup();
  const commitVisit = useVisitCommit();
  const visit = useRetainedRecord(
    useAppSelector((state) => selectVisit(state, route.params.visitId)),
  );
  const season = useAppSelector((state) => visit && selectSeasonByDate(state, visit.date));

  const confirmDeletion = useAsyncHandler(
    async (target: Visit, disableDiscardGuard: () => void) => {
      const isConfirmed = await requestConfirmation({
        title: t('visits.delete.title'),
        message: t('visits.delete.message', {
          destination: getDestination(target.destinationId).name,
          date: formatDate(target.date),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await commitVisit(deleteVisit(target.id), {
        message: t('visits.delete.done'),
        changedVisit: target,
        onCommitted() {
          disableDiscardGuard();
          navigation.goBack();
        },
      });
    },
  );

  if (!visit) return <MissingRecordScreen kind="visit" />;
  if (season?.status === 'closed') {
    return (
      <Screen title={t('visits.title')}>
        {visit.photoId !== undefined && (
          <PhotoPreview photoId={visit.photoId} title={getDestination(visit.destinationId).name} />
        )}
        <ClosedSeasonBanner season={season} />
        <VisitSummary visit={visit} />
      </Screen>
    );
  }
  return (
    <VisitForm
      key={`${visit.id}/${route.params.draftId}`}
      draftId={route.params.draftId}
      title={t('visits.editTitle')}
      initialDraft={createEditDraft(visit)}
      original={visit}
      renderActions={(disableDiscardGuard) => (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('visits.delete.action')}
          onPress={() => confirmDeletion(visit, disableDiscardGuard)}
          testID="visit-delete"
        />
      )}
    />
  );
}
