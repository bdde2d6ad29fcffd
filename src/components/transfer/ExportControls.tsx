import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native/core';

import { useAppDispatch } from '../../hooks/storeHooks';
import { useLastBackupText } from '../../hooks/transfer/useLastBackupText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { exportBackup, exportCsv, exportJson } from '../../store/transfer/exportThunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';

const TEXT_FORMATS = [
  { format: 'csv', icon: 'grid-outline' },
  { format: 'json', icon: 'code-slash-outline' },
] as const;

type ExportFormat = 'backup' | 'csv' | 'json';

/**
 * The backup card and the other formats, with `children` between them. They share one action, because
 * Android rejects a second share sheet while one is open.
 */
export function ExportControls({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const lastBackupText = useLastBackupText();
  const [progress, setProgress] = useState<{ format?: ExportFormat; ratio: number }>({ ratio: 0 });
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  const [exportFile, isExporting] = useAsyncAction(async (format: ExportFormat) => {
    const reportProgress = (ratio: number) => setProgress({ format, ratio });
    reportProgress(0);
    if (format === 'csv') await dispatch(exportCsv(formatters));
    else if (format === 'json') await dispatch(exportJson());
    else setMissingPhotoCount((await dispatch(exportBackup(reportProgress))).missingPhotoCount);
  });
  const runningFormat = isExporting ? progress.format : undefined;

  return (
    <>
      <Card>
        <CardHeading
          icon="shield-checkmark-outline"
          title={t('data.backup.title')}
          subtitle={lastBackupText}
        />
        <Text variant="caption" color="textMuted">
          {t('data.backup.description')}
        </Text>
        <Button
          label={t('data.backup.create')}
          icon="share-outline"
          isLoading={runningFormat === 'backup'}
          onPress={() => exportFile('backup')}
          testID="export-backup"
        />
        {runningFormat === 'backup' && (
          <ProgressBar ratio={progress.ratio} label={t('data.backup.title')} />
        )}
        {missingPhotoCount > 0 && (
          <Banner
            tone="warning"
            message={t('data.backup.missingPhotos', { count: missingPhotoCount })}
          />
        )}
      </Card>
      {children}
      <Section title={t('data.export.title')}>
        <ListGroup>
          {TEXT_FORMATS.map(({ format, icon }) => (
            <ListRow
              key={format}
              icon={icon}
              title={t(`data.export.${format}.title`)}
              subtitle={t(`data.export.${format}.description`)}
              trailing={
                runningFormat === format ? (
                  <ActivityIndicator color={colors.primaryText} aria-hidden />
                ) : (
                  <Icon name="share-outline" size={20} color="textMuted" />
                )
              }
              onPress={() => exportFile(format)}
              testID={`export-${format}`}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
