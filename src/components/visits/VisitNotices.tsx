import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { sumVisitAmountCents } from '../../domain/ledger';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useDestinationLookup } from '../../hooks/useDestinationLookup';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectLedger } from '../../store/selectors/ledgerSelectors';
import {
  confirmOverLimitAmounts,
  resetOverLimitAmounts,
  selectOverLimitAmounts,
  type OverLimitAmount,
} from '../../store/visits/overLimitEntries';
import { selectOrphanedVisitCount } from '../../store/visits/visitSelectors';
import { Banner } from '../ui/Banner';

function OverLimitNotice({ amounts }: { amounts: OverLimitAmount[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatAmount } = useFormatters();
  const getDestination = useDestinationLookup();
  const showUndoToast = useUndoToast();
  const entries = amounts.flatMap(({ visit, attendees }) =>
    attendees.map((attendee) => ({ ...attendee, visitId: visit.id })),
  );
  const names = new Set(amounts.map(({ visit }) => getDestination(visit.destinationId).name));

  const keepAmounts = useAsyncHandler(() => dispatch(confirmOverLimitAmounts(entries)));
  const resetAmounts = useAsyncHandler(async () =>
    showUndoToast(t('visits.notice.resetDone'), await dispatch(resetOverLimitAmounts())),
  );
  return (
    <Banner
      tone="warning"
      message={t('visits.notice.overLimit', {
        count: entries.length,
        destinations: [...names].join(', '),
        amount: formatAmount(sumVisitAmountCents({ attendees: entries })),
      })}
      actions={[
        { label: t('visits.notice.reset'), onPress: resetAmounts, testID: 'over-limit-reset' },
        { label: t('visits.notice.keep'), onPress: keepAmounts, testID: 'over-limit-keep' },
      ]}
      testID="home-over-limit-notice"
    />
  );
}

/** Reports the visits that sync or an import left in need of a decision. */
export function VisitNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overLimitAmounts = useAppSelector(selectOverLimitAmounts, shallowEqual);
  const unassignedLedger = useAppSelector((state) => selectLedger(state, undefined));
  const orphanedCount = useAppSelector(selectOrphanedVisitCount);
  const listAction = {
    label: t('visits.notice.showVisits'),
    onPress: () =>
      navigation.navigate('Main', { screen: 'Visits', params: { screen: 'VisitList' } }),
  };
  const openSeasonForm = () =>
    navigation.navigate('SeasonCreate', { date: unassignedLedger.days.at(-1)?.date });

  return (
    <>
      {overLimitAmounts.length > 0 && <OverLimitNotice amounts={overLimitAmounts} />}
      {unassignedLedger.visitCount > 0 && (
        <Banner
          tone="warning"
          message={t('visits.notice.withoutSeason', { count: unassignedLedger.visitCount })}
          actions={[{ label: t('visits.noSeason.create'), onPress: openSeasonForm }, listAction]}
        />
      )}
      {orphanedCount > 0 && (
        <Banner
          tone="warning"
          message={t('visits.notice.orphaned', { count: orphanedCount })}
          actions={[listAction]}
        />
      )}
    </>
  );
}
