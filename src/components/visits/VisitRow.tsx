import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { radii, spacing } from '../../config/tokens';
import { sumVisitAmountCents } from '../../domain/ledger';
import type { Visit } from '../../domain/records';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useAttendeeNames } from '../../hooks/visits/useAttendeeNames';
import { selectVisitFlags } from '../../store/visits/visitSelectors';
import { CategoryTile } from '../destinations/CategoryTile';
import { Photo } from '../photos/Photo';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const THUMBNAIL_SIZE = 48;

interface VisitRowProps {
  visit: Visit;
  /** Restricts the amount and the limit flag to one attendee. */
  profileId: string | undefined;
  onOpen: (visitId: string) => void;
  onMerge: (visits: [Visit, Visit]) => void;
}

export const VisitRow = memo(function VisitRow({
  visit,
  profileId,
  onOpen,
  onMerge,
}: VisitRowProps) {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const getAttendeeNames = useAttendeeNames();
  const destination = useDestinationLookup()(visit.destinationId);
  const { duplicate, isReadOnly, ...flags } = useAppSelector(
    (state) => selectVisitFlags(state, visit, profileId),
    shallowEqual,
  );

  const attendees = visit.attendees.filter(
    (attendee) => profileId === undefined || attendee.profileId === profileId,
  );
  const details = [
    formatDate(visit.date, 'weekday'),
    getAttendeeNames(visit.attendees),
    visit.companion && t('visits.withCompanion', { companion: visit.companion }),
  ].filter(Boolean);
  const flagLabels = [
    flags.isOverLimit && t('visits.flag.overLimit'),
    flags.isOrphaned && t('visits.flag.orphaned'),
    flags.isWithoutSeason && t('visits.flag.withoutSeason'),
    duplicate && t('visits.flag.possibleDuplicate'),
  ].filter((label) => typeof label === 'string');

  return (
    <>
      <Touchable onPress={() => onOpen(visit.id)} style={styles.row} testID="visit-row">
        {visit.photoId === undefined ? (
          <CategoryTile category={destination.category} size={THUMBNAIL_SIZE} />
        ) : (
          <Photo photoId={visit.photoId} alt="" style={styles.thumbnail} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {destination.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
          {flagLabels.length > 0 && (
            <Row wrap gap="xxs">
              {flagLabels.map((label) => (
                <Badge key={label} tone="warning" label={label} />
              ))}
            </Row>
          )}
        </View>
        <Text variant="action">{formatAmount(sumVisitAmountCents({ attendees }))}</Text>
      </Touchable>
      {duplicate && !isReadOnly && (
        <Button
          variant="secondary"
          isCompact
          icon="git-merge-outline"
          label={t('visits.merge.action')}
          style={styles.merge}
          onPress={() => onMerge([visit, duplicate])}
          testID="visit-merge"
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  merge: {
    alignSelf: 'flex-start',
    marginLeft: THUMBNAIL_SIZE + spacing.sm,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
});
