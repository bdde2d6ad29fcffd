import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { ImportErrorBanner } from '../../components/transfer/ImportErrorBanner';
import { ImportSummaryCard, SummaryLine } from '../../components/transfer/ImportSummaryCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListGroup, SwitchRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useImportAction } from '../../hooks/transfer/useImportAction';
import { useFormatters } from '../../hooks/useFormatters';
import { PHOTO_URI_QUERY_KEY } from '../../hooks/usePhotoUri';
import { useTranslation } from '../../hooks/useTranslation';
import type { BackupFile } from '../../store/transfer/pickImportFile';
import { restoreBackup, type RestoreResult } from '../../store/transfer/restoreThunks';
import { ImportResultStep } from './ImportResultStep';
import { ImportStepScreen } from './ImportStepScreen';

export function RestoreFlow({ file, onClose }: { file: BackupFile; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const [includeDeletedLater, setIncludeDeletedLater] = useState(false);
  const [progressRatio, setProgressRatio] = useState(0);
  const [result, setResult] = useState<RestoreResult>();
  const { runAction, isRunning, errorMessage } = useImportAction(async () => {
    setResult(
      await dispatch(
        restoreBackup(file.backup, { includeDeletedLater, onProgress: setProgressRatio }),
      ),
    );
    await queryClient.invalidateQueries({ queryKey: PHOTO_URI_QUERY_KEY });
  });

  const { counts, photoCount, missingPhotoCount } = file.preview;
  const lineCounts = { ...counts, photos: photoCount };
  const photoNotice = missingPhotoCount > 0 && (
    <Banner
      icon="images-outline"
      message={t('data.restore.missingPhotos', { count: missingPhotoCount })}
    />
  );

  if (result) {
    const isChanged = result.recordCount + result.photoCount > 0;
    const summary = [
      t('data.restore.recordCount', { count: result.recordCount }),
      ...(result.photoCount > 0
        ? [t('data.restore.photoCount', { count: result.photoCount })]
        : []),
    ].join(' · ');
    return (
      <ImportResultStep
        title={t(isChanged ? 'data.restore.done' : 'data.result.unchangedTitle')}
        message={isChanged ? summary : t('data.result.unchangedMessage')}
        onBack={onClose}
      >
        {photoNotice}
      </ImportResultStep>
    );
  }

  return (
    <ImportStepScreen
      title={t('data.preview.title')}
      onBack={() => isRunning || onClose()}
      footer={
        <>
          <ImportErrorBanner message={errorMessage} />
          {isRunning && photoCount > 0 && (
            <ProgressBar ratio={progressRatio} label={t('data.restore.confirm')} />
          )}
          <Button
            label={t('data.restore.confirm')}
            isLoading={isRunning}
            onPress={runAction}
            testID="import-confirm"
          />
        </>
      }
    >
      <ImportSummaryCard fileName={file.name} subtitle={t('data.restore.subtitle')} counts={counts}>
        {(['photos', 'superseded', 'removed', 'deletedLater'] as const)
          .filter((name) => lineCounts[name] > 0)
          .map((name) => (
            <SummaryLine
              key={name}
              label={t(`data.restore.counts.${name}`)}
              valueText={formatNumber(lineCounts[name])}
            />
          ))}
      </ImportSummaryCard>
      {photoNotice}
      {counts.deletedLater > 0 && (
        <ListGroup>
          <SwitchRow
            title={t('data.restore.revive', { count: counts.deletedLater })}
            subtitle={t('data.restore.reviveHint')}
            value={includeDeletedLater}
            onChange={setIncludeDeletedLater}
            testID="import-include-deleted"
          />
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted">
        {t('data.restore.mergeHint')}
      </Text>
    </ImportStepScreen>
  );
}
