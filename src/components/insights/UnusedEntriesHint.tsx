import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { PartyContext } from '../../domain/insights/partyContext';
import {
  findEntryDeadline,
  listExpiringEntries,
  sumEntryTotals,
  type EntryDeadline,
} from '../../domain/insights/unusedEntries';
import type { Season } from '../../domain/records';
import { useHintDismissal } from '../../hooks/insights/useHintDismissal';
import { usePassHolderContext } from '../../hooks/insights/usePassHolderContext';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectToday } from '../../store/runtimeSlice';
import { selectSeasonById } from '../../store/selectors/seasonSelectors';
import { Banner } from '../ui/Banner';

interface DeadlineHintProps {
  season: Season;
  deadline: EntryDeadline;
  onDismiss: () => void;
}

const DeadlineBanner = memo(function DeadlineBanner({
  season,
  deadline,
  onDismiss,
  context,
}: DeadlineHintProps & { context: PartyContext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate } = useFormatters();
  const entries = listExpiringEntries(context, useAppSelector(selectToday), deadline);
  if (!entries[0]) return null;
  const { entryCount, valueCents } = sumEntryTotals(entries);
  return (
    <Banner
      icon="ticket"
      title={t(`insights.entries.deadline.${deadline.kind}`, {
        date: formatDate(deadline.date, 'dayMonth'),
      })}
      message={t('insights.entries.hint', {
        count: entryCount,
        amount: formatAmount(valueCents),
        destination: entries[0].destination.name,
      })}
      actions={[
        {
          label: t('insights.entries.show'),
          onPress: () => navigation.navigate('UnusedEntries', { seasonId: season.id }),
        },
      ]}
      onDismiss={onDismiss}
      testID="unused-entries-hint"
    />
  );
});

function DeadlineHint(props: DeadlineHintProps) {
  return <DeadlineBanner {...props} context={usePassHolderContext(props.season)} />;
}

/** Reads the ledger only while a deadline is near. */
export function UnusedEntriesHint({ seasonId }: { seasonId: string }) {
  const today = useAppSelector(selectToday);
  const season = useAppSelector((state) => selectSeasonById(state, seasonId));
  const deadline = season && findEntryDeadline(season, today);
  const { isDismissed, dismissHint } = useHintDismissal('unusedEntries', deadline?.date);
  if (season?.status !== 'active' || !deadline || isDismissed) return null;
  return <DeadlineHint season={season} deadline={deadline} onDismiss={dismissHint} />;
}
