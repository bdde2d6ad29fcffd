import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TripList } from '../../components/trips/TripList';
import { TripMonthView } from '../../components/trips/TripMonthView';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { sizes, spacing } from '../../config/tokens';
import { useAppSelector } from '../../hooks/storeHooks';
import { useIcsSharing } from '../../hooks/trips/useIcsSharing';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useProGate } from '../../hooks/useProGate';
import { useTranslation } from '../../hooks/useTranslation';
import { selectPlannedTrips } from '../../store/trips/tripSelectors';

const VIEWS = ['upcoming', 'past', 'month'] as const;
type TripView = (typeof VIEWS)[number];

export function TripListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked, runWithPro } = useProGate();
  const plannedTrips = useAppSelector(selectPlannedTrips);
  const shareTrips = useAsyncHandler(useIcsSharing());
  const [selectedView, setSelectedView] = useState<TripView>('upcoming');
  const isViewLocked = (view: TripView) => view === 'month' && isLocked;
  const view = isViewLocked(selectedView) ? 'upcoming' : selectedView;
  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title={t('common.tabs.Trips')}
      actions={
        <Row gap="xs">
          {plannedTrips.length > 0 && (
            <IconButton
              icon="share-outline"
              label={t('trips.ics.shareAll')}
              onPress={() => shareTrips(plannedTrips)}
              testID="trip-share-all-ics"
            />
          )}
          <IconButton
            label={t('trips.plan')}
            icon="add"
            variant="filled"
            onPress={() => navigation.navigate('TripCreate')}
            testID="trip-add"
          />
        </Row>
      }
      testID="trip-list-screen"
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={t('trips.view.label')}
          value={view}
          options={VIEWS.map((value) => ({
            value,
            label: t(`trips.view.${value}`),
            isLocked: isViewLocked(value),
            testID: `trip-view-${value}`,
          }))}
          onChange={(value) => (isViewLocked(value) ? runWithPro() : setSelectedView(value))}
        />
      </View>
      {view === 'month' ? <TripMonthView /> : <TripList key={view} range={view} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
});
