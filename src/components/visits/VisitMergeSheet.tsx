import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../config/tokens';
import { MAX_TITLE_LENGTH } from '../../domain/inputLimits';
import type { Visit } from '../../domain/records';
import { combineVisits } from '../../domain/visits/duplicateVisits';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitCommit } from '../../hooks/visits/useVisitCommit';
import { mergeVisits } from '../../store/visits/visitThunks';
import { Photo } from '../photos/Photo';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VisitSummary } from './VisitSummary';

interface VisitMergeSheetProps {
  visits: [Visit, Visit];
  onClose: () => void;
}

export function VisitMergeSheet({ visits: [left, right], onClose }: VisitMergeSheetProps) {
  const { t } = useTranslation();
  const commitVisit = useVisitCommit();
  const [chosenPhotoId, setChosenPhotoId] = useState<string>();
  const mergedVisit = combineVisits(left, right);
  const photoIds = [...new Set([left, right].flatMap((visit) => visit.photoId ?? []))];
  const hasPhotoConflict = photoIds.length > 1;
  const isCompanionTooLong = (mergedVisit.companion?.length ?? 0) > MAX_TITLE_LENGTH;

  const confirmMerge = useAsyncHandler(() =>
    commitVisit(mergeVisits(left.id, right.id, chosenPhotoId), {
      message: t('visits.merge.done'),
      changedVisit: mergedVisit.id === left.id ? right : left,
    }).then(onClose),
  );

  return (
    <Sheet
      title={t('visits.merge.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('visits.merge.action')}
          disabled={isCompanionTooLong || (hasPhotoConflict && chosenPhotoId === undefined)}
          onPress={confirmMerge}
          testID="visit-merge-confirm"
        />
      }
    >
      <Text color="textMuted">{t('visits.merge.message')}</Text>
      {isCompanionTooLong && (
        <Banner
          tone="warning"
          message={t('visits.merge.companionTooLong', { maximum: MAX_TITLE_LENGTH })}
        />
      )}
      {hasPhotoConflict && (
        <Field label={t('visits.merge.choosePhoto')}>
          <Row role="radiogroup" aria-label={t('visits.merge.choosePhoto')}>
            {photoIds.map((photoId, index) => (
              <Touchable
                key={photoId}
                role="radio"
                aria-checked={photoId === chosenPhotoId}
                aria-label={t('visits.merge.photo', { number: index + 1 })}
                onPress={() => setChosenPhotoId(photoId)}
                style={styles.option}
              >
                <Photo photoId={photoId} alt="" style={styles.photo} />
                <Icon
                  name={photoId === chosenPhotoId ? 'checkmark-circle' : 'ellipse-outline'}
                  color="primaryText"
                />
              </Touchable>
            ))}
          </Row>
        </Field>
      )}
      <VisitSummary visit={mergedVisit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.field },
});
