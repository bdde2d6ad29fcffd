import type { Destination } from '../../domain/destinations';
import { countRemainingEntries } from '../../domain/entryLimits';
import { useAppSelector } from '../../hooks/storeHooks';
import { useTranslation } from '../../hooks/useTranslation';
import { selectCurrentLedger } from '../../store/destinations/exploreSelectors';
import { HelpButton } from '../help/HelpButton';
import { Section } from '../ui/Section';
import { RemainingCountList } from './RemainingCountList';

export function EntryLimitSection({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const ledger = useAppSelector(selectCurrentLedger);
  const limit = destination.entryLimitPerSeason;
  if (limit === undefined) return null;
  return (
    <Section title={t('destinations.entries')} action={<HelpButton topic="limits" />}>
      <RemainingCountList
        limit={limit}
        countRemaining={(profileId) =>
          countRemainingEntries(ledger, destination, profileId) ?? limit
        }
      />
    </Section>
  );
}
