import { useAppDispatch } from '../../hooks/storeHooks';
import { useImportAction } from '../../hooks/transfer/useImportAction';
import { useTranslation } from '../../hooks/useTranslation';
import { pickImportFile, type ImportFile } from '../../store/transfer/pickImportFile';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { ImportErrorBanner } from './ImportErrorBanner';

interface ImportCardProps {
  /** Importing is the main action of the screen. */
  isPrimary: boolean;
  onFileRead: (file: ImportFile) => void;
}

export function ImportCard({ isPrimary, onFileRead }: ImportCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning, errorMessage } = useImportAction(async () => {
    const file = await dispatch(pickImportFile());
    if (file) onFileRead(file);
  });
  return (
    <Card>
      <CardHeading
        icon="download-outline"
        title={t('data.import.title')}
        subtitle={t('data.import.formats')}
      />
      {errorMessage === undefined && (
        <Text variant="caption" color="textMuted">
          {t('data.import.description')}
        </Text>
      )}
      <ImportErrorBanner message={errorMessage} />
      <Button
        label={t('data.import.selectFile')}
        icon="folder-open-outline"
        variant={isPrimary ? 'primary' : 'secondary'}
        isLoading={isRunning}
        onPress={runAction}
        testID="import-select-file"
      />
    </Card>
  );
}
