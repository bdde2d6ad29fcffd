import { useTheme } from 'styled-components/native/core';

import { MAX_ACCOUNT_PHOTO_COUNT, MAX_ACCOUNT_RECORD_COUNT } from '../../domain/inputLimits';
import { useSyncRequest } from '../../hooks/account/useSyncScheduler';
import { useSyncSummary } from '../../hooks/account/useSyncSummary';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SYNC_ICONS } from './syncIcons';

function ServerNotices() {
  const { t } = useTranslation();
  const { recordRejections, photoRejections, unavailablePhotoIds } = useAppSelector(
    (state) => state.sync,
  );
  const reasons = [...recordRejections, ...Object.values(photoRejections)];
  return (
    <>
      {[...new Set(reasons)].map((reason) => (
        <Banner
          key={reason}
          tone="warning"
          title={t('account.rejectedCount', {
            count: reasons.filter((other) => other === reason).length,
          })}
          message={t(`account.rejection.${reason}`, {
            recordLimit: MAX_ACCOUNT_RECORD_COUNT,
            photoLimit: MAX_ACCOUNT_PHOTO_COUNT,
          })}
        />
      ))}
      {unavailablePhotoIds.length > 0 && (
        <Banner
          icon="image-outline"
          message={t('account.unavailablePhotoCount', { count: unavailablePhotoIds.length })}
        />
      )}
    </>
  );
}

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requestSync = useSyncRequest();
  const { phase, title, lastSyncText, pendingText, failureText, isOffline, progress } =
    useSyncSummary();
  return (
    <Card testID="sync-status">
      <Column gap="md">
        <Row>
          <IconTile
            name={SYNC_ICONS[phase]}
            size={56}
            tint={phase === 'failed' ? colors.warning : undefined}
          />
          <Column fill gap="none">
            <Text variant="subheading" aria-live="polite">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {lastSyncText}
            </Text>
            {pendingText !== undefined && <Text variant="captionStrong">{pendingText}</Text>}
          </Column>
        </Row>
        {progress && (
          <Column gap="xs">
            {progress.ratio !== undefined && <ProgressBar ratio={progress.ratio} label={title} />}
            <Text variant="caption" color="textMuted">
              {progress.text}
            </Text>
          </Column>
        )}
        {failureText !== undefined &&
          (isOffline ? (
            <Text variant="caption" color="textMuted">
              {failureText}
            </Text>
          ) : (
            <Banner tone="warning" message={failureText} />
          ))}
        <ServerNotices />
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t('account.syncNow')}
          isLoading={phase === 'running'}
          onPress={() => requestSync()}
          testID="sync-now"
        />
      </Column>
    </Card>
  );
}
