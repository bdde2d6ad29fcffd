import { Button } from '../../components/ui/Button';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { undoCsvImport, type CsvImportResult } from '../../store/transfer/csvImportThunks';
import { ImportResultStep } from './ImportResultStep';

export function CsvResultStep({
  result,
  onClose,
}: {
  result: CsvImportResult;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { showToast } = useFeedback();
  const dispatch = useAppDispatch();
  const [undoImport, isUndoing] = useAsyncAction(async () => {
    await dispatch(undoCsvImport(result));
    showToast({ message: t('common.undone') });
    onClose();
  });

  if (result.visitCount === 0) {
    return (
      <ImportResultStep
        title={t('data.result.unchangedTitle')}
        message={t('data.result.unchangedMessage')}
        onBack={onClose}
      />
    );
  }
  return (
    <ImportResultStep
      title={t('data.csv.done', { count: result.visitCount })}
      message={t(result.savedAmountCents < 0 ? 'data.csv.savedLess' : 'data.csv.savedMore', {
        amount: formatAmount(Math.abs(result.savedAmountCents)),
      })}
      secondaryAction={
        <Button
          variant="plain"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          isLoading={isUndoing}
          onPress={undoImport}
          testID="import-undo"
        />
      }
      onBack={onClose}
    />
  );
}
